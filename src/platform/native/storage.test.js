import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('reads a batch, with null for a missing key', async () => {
  await storage.multiSet([['queue', '[]']]);

  expect(await storage.multiGet(['queue', 'cursor'])).toEqual([
    ['queue', '[]'],
    ['cursor', null],
  ]);
});

test('removes a batch', async () => {
  await storage.setItem('queue', '[]');
  await storage.setItem('cursor', '7');

  await storage.multiRemove(['cursor']);

  expect(await storage.getAllKeys()).toEqual(['queue']);
});

test.each(['multiGet', 'multiSet', 'multiRemove'])('%s skips an empty batch', async methodName => {
  await storage[methodName]([]);

  expect(AsyncStorage[methodName]).not.toHaveBeenCalled();
});
