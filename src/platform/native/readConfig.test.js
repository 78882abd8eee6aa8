import Constants from 'expo-constants';

import { readConfig } from './readConfig';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.0', scheme: 'app.parafa.mobile' },
}));

afterEach(() => jest.restoreAllMocks());

test('reads the base URL without its trailing slash', () => {
  Constants.expoConfig.extra = { apiBaseUrl: 'https://parafa.example/' };

  expect(readConfig()).toMatchObject({ apiBaseUrl: 'https://parafa.example', appVersion: '1.2.0' });
});

test('has no base URL when the build sets none', () => {
  Constants.expoConfig.extra = {};

  expect(readConfig().apiBaseUrl).toBeNull();
});

test('disallows HTTP in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(readConfig().isHttpAllowed).toBe(false);
});
