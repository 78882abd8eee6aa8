import { revokeTokens } from '../api/authRequests';
import { createApiClient } from '../api/createApiClient';
import { createHttpClient } from '../api/createHttpClient';
import { createStore } from '../store/createStore';
import { startSyncEngine } from '../sync/startSyncEngine';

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

/** Builds everything that belongs to one signed-in user: the store, the API client and the sync engine. */
export async function openSession(platform, credentials, onSessionExpired) {
  const { baseUrl, workspace, userId } = credentials;
  const controller = new AbortController();
  const { signal } = controller;
  let { tokens } = credentials;

  async function saveTokens(newTokens) {
    if (signal.aborted) return;
    await saveCredentials(platform, { ...credentials, tokens: newTokens });
    tokens = newTokens;
  }

  function handleExpiry() {
    if (!signal.aborted) onSessionExpired();
  }

  const store = createStore(userId);
  const api = createApiClient({
    platform,
    baseUrl,
    getTokens: () => tokens,
    saveTokens,
    onSessionExpired: handleExpiry,
    signal,
  });
  const sync = await startSyncEngine({
    platform,
    store,
    api,
    baseUrl,
    scope: `${baseUrl}|${workspace}|${userId}`,
    getAccessToken: () => tokens.accessToken,
    signal,
  });

  async function close() {
    controller.abort();
    await sync.stop();
  }

  /** Offline, the server's copy of the tokens is left to expire. */
  function revokeSession() {
    return Promise.allSettled([
      revokeTokens(createHttpClient(platform, baseUrl), tokens.refreshToken),
    ]);
  }

  return { baseUrl, workspace, userId, store, api, sync, close, revokeSession };
}

/** @typedef {Awaited<ReturnType<typeof openSession>>} Session */
