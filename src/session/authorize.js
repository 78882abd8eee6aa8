import { CLIENT_ID, exchangeCode, fetchCurrentUser } from '../api/authRequests';
import { createHttpClient } from '../api/createHttpClient';

function toBase64Url(base64) {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * Signs in on the server's hosted page, with the authorization code flow and PKCE (RFC 8252).
 *
 * @returns {Promise<import('./openSession').Credentials>}
 */
export async function authorize(platform, { workspace, baseUrl, language }) {
  const { authSession, crypto } = platform;
  const { redirectUri } = authSession;
  const state = crypto.generateId();
  const codeVerifier = crypto.generateId() + crypto.generateId();
  const query = new URLSearchParams({
    workspace,
    client_id: CLIENT_ID,
    response_type: 'code',
    redirect_uri: redirectUri,
    state,
    code_challenge: toBase64Url(await crypto.hashSha256(codeVerifier)),
    code_challenge_method: 'S256',
    ui_locales: language,
  });

  const redirectUrl = await authSession.open(`${baseUrl}/auth/authorize?${query}`);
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
    redirectUri,
    deviceName: platform.system.getDeviceName(),
  });
  const user = await fetchCurrentUser(httpClient, tokens.accessToken);
  return { baseUrl, workspace, userId: user.id, tokens };
}
