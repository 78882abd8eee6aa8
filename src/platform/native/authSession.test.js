import { openAuthSessionAsync } from 'expo-web-browser';

import { authSession } from './authSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZE_URL = 'https://parafa.example/auth/authorize';

test('returns the redirect URL', async () => {
  const url = 'app.parafa.mobile:/auth/callback?code=abc';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });

  expect(await authSession.open(AUTHORIZE_URL)).toBe(url);
});

test('opens an ephemeral session for the redirect URI', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await authSession.open(AUTHORIZE_URL);

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    AUTHORIZE_URL,
    'app.parafa.mobile:/auth/callback',
    { preferEphemeralSession: true },
  );
});

test.each(['cancel', 'dismiss'])('returns null on %s', async type => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await authSession.open(AUTHORIZE_URL)).toBeNull();
});
