import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'this-device-only' };

test('stores a value for this device only', async () => {
  await secureStore.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', OPTIONS);
});

test('returns the stored value', async () => {
  SecureStore.getItemAsync.mockResolvedValue('secret');

  expect(await secureStore.getItem('tokens')).toBe('secret');
});

test('removes a value', async () => {
  await secureStore.removeItem('tokens');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tokens', OPTIONS);
});
