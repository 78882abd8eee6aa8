import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its type and name', async () => {
  await sharing.shareFile({ uri: 'file:///a.csv', fileName: 'Raport.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Raport.csv',
  });
});
