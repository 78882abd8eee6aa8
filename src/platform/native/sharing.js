import { shareAsync } from 'expo-sharing';

export const sharing = {
  shareFile: file => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.fileName }),
};
