import { assertApiResponse } from './problems';

export const CLIENT_ID = 'parafa-mobile';

/** @typedef {{ accessToken: string, refreshToken: string }} Tokens */

function postForm(httpClient, path, fields) {
  return httpClient.post(
    path,
    new URLSearchParams({ client_id: CLIENT_ID, ...fields }).toString(),
    {
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    },
  );
}

function readTokens(response) {
  const { data } = assertApiResponse(response);
  return { accessToken: data.access_token, refreshToken: data.refresh_token };
}

async function requestTokens(httpClient, path, fields) {
  return readTokens(await postForm(httpClient, path, fields));
}

export function exchangeCode(httpClient, { code, codeVerifier, redirectUri, deviceName }) {
  return requestTokens(httpClient, '/auth/token', {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
    device_name: deviceName,
  });
}

export function refreshTokens(httpClient, refreshToken) {
  return requestTokens(httpClient, '/auth/refresh', {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}

export function revokeTokens(httpClient, refreshToken) {
  return postForm(httpClient, '/auth/revoke', { token: refreshToken });
}

/** @param {import('./schema').PasswordChange} passwords */
export async function postPasswordChange(httpClient, accessToken, passwords) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return readTokens(await httpClient.post('/account/password', passwords, { headers }));
}

export async function fetchCurrentUser(httpClient, accessToken) {
  const response = await httpClient.get('/users/me', {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return assertApiResponse(response).data;
}
