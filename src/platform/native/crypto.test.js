import { digestStringAsync, randomUUID } from 'expo-crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
  randomUUID: jest.fn(),
}));

test('hashes with SHA-256 to base64', async () => {
  digestStringAsync.mockResolvedValue('digest=');

  expect(await crypto.hashSha256('verifier')).toBe('digest=');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'verifier', { encoding: 'base64' });
});

test('generates an id with the native random UUID', () => {
  randomUUID.mockReturnValue('uuid-1');

  expect(crypto.generateId()).toBe('uuid-1');
});
