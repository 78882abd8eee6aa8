import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareFile: file => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.fileName }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
