import { authorizeUser } from '../../src/session/authorizeUser';
import { saveCredentials } from '../../src/session/credentials';
import { createTestPlatform } from '../platform/createTestPlatform';

/** Signs `user` in on `platform` through the hosted page, without the sign-in screen. */
export async function signInOnPlatform(platform, user) {
  platform.authSession.setCredentials(user);
  const baseUrl = platform.config.apiBaseUrl;
  const credentials = await authorizeUser(platform, {
    workspace: user.workspace,
    baseUrl,
    language: 'en',
  });
  await saveCredentials(platform, credentials);
  return credentials;
}

export async function createSignedInPlatform(server, user, options) {
  const platform = createTestPlatform({ apiBaseUrl: server.url, ...options });
  await signInOnPlatform(platform, user);
  return platform;
}
