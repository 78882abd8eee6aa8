import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its type and name', async () => {
  await sharing.shareFile({ uri: 'file:///a.csv', fileName: 'Raport.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Raport.csv',
  });
});

test('shares text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('https://parafa.example.pl');

  expect(share).toHaveBeenCalledWith({ message: 'https://parafa.example.pl' });
});
