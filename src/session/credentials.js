/**
 * @typedef {object} Credentials
 * @property {string} baseUrl
 * @property {string} workspace
 * @property {string} userId
 * @property {import('../api/authRequests').Tokens} tokens
 */

const CREDENTIALS_KEY = 'credentials';

/** A secure store that cannot be decrypted, as after a restore to another phone, holds nothing. */
export async function loadCredentials(platform) {
  return JSON.parse(await platform.secureStore.getItem(CREDENTIALS_KEY).catch(() => null));
}

export function saveCredentials(platform, credentials) {
  return platform.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(platform) {
  return platform.secureStore.removeItem(CREDENTIALS_KEY);
}
