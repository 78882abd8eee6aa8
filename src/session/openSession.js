import { saveCredentials } from './credentials';
import { revokeTokens } from '../api/authRequests';
import { createApiClient } from '../api/createApiClient';
import { createHttpClient } from '../api/createHttpClient';
import { createStore } from '../store/createStore';
import { startSyncEngine } from '../sync/startSyncEngine';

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

  /** Continues an expired session with the credentials of a new sign-in, which must be the same user's. */
  async function renew(newCredentials) {
    if (newCredentials.userId !== userId) {
      await revokeRefreshToken(newCredentials.tokens);
      throw new Error(`the sign-in has userId=${newCredentials.userId}, expected ${userId}`);
    }
    await saveTokens(newCredentials.tokens);
    sync.setExpired(false);
  }

  async function close() {
    controller.abort();
    await sync.stop();
  }

  /** Offline, the server's copy of the tokens is left to expire. */
  function revokeRefreshToken({ refreshToken }) {
    return Promise.allSettled([revokeTokens(createHttpClient(platform, baseUrl), refreshToken)]);
  }

  return {
    baseUrl,
    workspace,
    userId,
    store,
    api,
    sync,
    renew,
    close,
    revokeSession: () => revokeRefreshToken(tokens),
  };
}

/** @typedef {Awaited<ReturnType<typeof openSession>>} Session */
