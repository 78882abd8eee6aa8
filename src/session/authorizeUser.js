import { CLIENT_ID, exchangeCode, fetchCurrentUser } from '../api/authRequests';
import { createHttpClient } from '../api/createHttpClient';

const REQUEST_KEY = 'authorization-request';

function toBase64Url(base64) {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** @returns {Promise<import('./credentials').Credentials>} */
async function redeemRedirect(platform, { workspace, baseUrl, state, codeVerifier }, redirectUrl) {
  const result = redirectUrl && new URL(redirectUrl).searchParams;
  if (!result?.has('code') || result.get('state') !== state) {
    throw new Error(
      `the sign-in page for workspace=${workspace} returned no code for this request`,
    );
  }
  // Another server's code must not reach this one, which could exchange it with the verifier.
  if (result.get('iss') !== new URL(baseUrl).origin) {
    throw new Error(`the code has iss=${result.get('iss')}, expected the origin of ${baseUrl}`);
  }

  const httpClient = createHttpClient(platform, baseUrl);
  const tokens = await exchangeCode(httpClient, {
    code: result.get('code'),
    codeVerifier,
    redirectUri: platform.authSession.redirectUri,
    deviceName: platform.system.getDeviceName(),
  });
  const user = await fetchCurrentUser(httpClient, tokens.accessToken);
  return { baseUrl, workspace, userId: user.id, tokens };
}

/** Signs in on the server's hosted page, with the authorization code flow and PKCE (RFC 8252). */
export async function authorizeUser(platform, { workspace, baseUrl, language }) {
  const { authSession, crypto, secureStore } = platform;
  const state = crypto.generateId();
  const codeVerifier = crypto.generateId() + crypto.generateId();
  const query = new URLSearchParams({
    workspace,
    client_id: CLIENT_ID,
    response_type: 'code',
    redirect_uri: authSession.redirectUri,
    state,
    code_challenge: toBase64Url(await crypto.hashSha256(codeVerifier)),
    code_challenge_method: 'S256',
    ui_locales: language,
  });

  const request = { workspace, baseUrl, state, codeVerifier };
  await secureStore.setItem(REQUEST_KEY, JSON.stringify(request));
  const redirectUrl = await authSession
    .open(`${baseUrl}/auth/authorize?${query}`)
    .finally(() => secureStore.removeItem(REQUEST_KEY));
  return redeemRedirect(platform, request, redirectUrl);
}

/**
 * Android may kill the app while the hosted page is open, and the redirect then starts it again.
 * Resolves with null after any other start.
 */
export async function resumeAuthorization(platform) {
  const { authSession, links, secureStore } = platform;
  const launchUrl = links.getLaunchUrl();
  if (!launchUrl?.startsWith(authSession.redirectUri)) return null;

  const request = JSON.parse(await secureStore.getItem(REQUEST_KEY));
  if (!request) return null;
  await secureStore.removeItem(REQUEST_KEY);
  return redeemRedirect(platform, request, launchUrl);
}
