import { postPasswordChange, refreshTokens } from './authRequests';
import { createHttpClient } from './createHttpClient';
import { assertApiResponse, findProblem } from './problems';

/**
 * An axios instance that sends the access token and refreshes it once on a 401. It also has
 * `changePassword`, which replaces the tokens.
 *
 * @param {object} options
 * @param {() => import('./authRequests').Tokens} options.getTokens
 * @param {(tokens: import('./authRequests').Tokens) => Promise<void>} options.saveTokens
 * @param {() => void} options.onSessionExpired Called only when the server rejects the refresh token.
 * @param {AbortSignal} options.signal Aborts the requests when the session ends.
 */
export function createApiClient({
  platform,
  baseUrl,
  getTokens,
  saveTokens,
  onSessionExpired,
  signal,
}) {
  const client = createHttpClient(platform, baseUrl);
  const authClient = createHttpClient(platform, baseUrl);
  let pendingRefresh = null;

  async function renewTokens() {
    try {
      await saveTokens(await refreshTokens(authClient, getTokens().refreshToken));
    } catch (error) {
      if ([400, 401].includes(findProblem(error)?.status)) onSessionExpired();
      // A new error, so that no caller reads the refresh's response as that of its own request.
      throw new Error('the access token could not be refreshed', { cause: error });
    } finally {
      pendingRefresh = null;
    }
  }

  /**
   * The server revokes the old tokens before the new ones arrive. A request that gets 401 in between
   * waits for them as for a refresh, because refreshing with the old token would end the session.
   */
  async function changePassword(passwords) {
    await (pendingRefresh ??= renewTokens());
    const change = postPasswordChange(authClient, getTokens().accessToken, passwords).then(
      saveTokens,
    );
    pendingRefresh = Promise.allSettled([change]).then(() => {
      pendingRefresh = null;
    });
    await change;
  }

  client.interceptors.request.use(config => {
    config.headers.set('Authorization', `Bearer ${getTokens().accessToken}`);
    return { ...config, signal: config.signal ?? signal };
  });

  client.interceptors.response.use(assertApiResponse, async error => {
    const { config, response } = error;
    if (response?.status !== 401 || config.isRetry) throw error;

    const hasCurrentToken =
      config.headers.get('Authorization') === `Bearer ${getTokens().accessToken}`;
    if (hasCurrentToken) pendingRefresh ??= renewTokens();
    await pendingRefresh;
    // A multipart body can be a stream, which is readable once.
    const data = config.createBody ? await config.createBody() : config.data;
    return client.request({ ...config, data, isRetry: true });
  });

  return Object.assign(client, { changePassword });
}
