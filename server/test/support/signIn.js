import { createHash } from 'node:crypto';
import supertest from 'supertest';

import { startTestServer } from './startTestServer.js';
import { hashPassword, setPasswordHash } from '../../src/modules/auth/passwords.js';
import { createOrganisation } from '../../src/modules/organisations/service.js';

export const EMAIL = 'anna@example.com';
export const PASSWORD = 'zażółć gęślą jaźń';
export const ORGANISATION_INPUT = {
  workspace: 'nowak-meble',
  name: 'Nowak Meble',
  adminEmail: EMAIL,
  adminName: 'Anna Nowak',
};

const CODE_VERIFIER = 'v'.repeat(43);
export const AUTHORIZE_PARAMETERS = {
  workspace: 'nowak-meble',
  response_type: 'code',
  client_id: 'parafa-mobile',
  redirect_uri: 'app.parafa.mobile:/auth/callback',
  state: 'state-1',
  code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

/** A server with one organisation, whose admin has `EMAIL` and `PASSWORD`. */
export async function startServerWithAccount(t, configOverrides) {
  const server = await startTestServer(t, configOverrides);
  const { database, clock } = server;
  const { adminId } = createOrganisation({ database, now: clock.now() }, ORGANISATION_INPUT);
  setPasswordHash(database, adminId, await hashPassword(PASSWORD));
  return { ...server, adminId };
}

export function postForm(server, path, fields) {
  return supertest(server.url).post(path).type('form').send(fields);
}

export function getSignInPage(server, parameters) {
  return supertest(server.url)
    .get('/auth/authorize')
    .query({ ...AUTHORIZE_PARAMETERS, ...parameters });
}

export function postSignInForm(server, fields) {
  return postForm(server, '/auth/authorize', {
    ...AUTHORIZE_PARAMETERS,
    email: EMAIL,
    password: PASSWORD,
    ...fields,
  });
}

export function getRedirectParameter(response, name) {
  return new URL(response.headers.location).searchParams.get(name);
}

export async function getAuthorizationCode(server, fields) {
  return getRedirectParameter(await postSignInForm(server, fields).expect(303), 'code');
}

export function postCode(server, code, fields) {
  return postForm(server, '/auth/token', {
    grant_type: 'authorization_code',
    client_id: AUTHORIZE_PARAMETERS.client_id,
    redirect_uri: AUTHORIZE_PARAMETERS.redirect_uri,
    code_verifier: CODE_VERIFIER,
    code,
    ...fields,
  });
}

/** Returns the token response's body. */
export async function signIn(server, fields) {
  const code = await getAuthorizationCode(server, fields);
  return (await postCode(server, code).expect(200)).body;
}

export function postRefresh(server, tokens) {
  return postForm(server, '/auth/refresh', {
    grant_type: 'refresh_token',
    refresh_token: tokens.refresh_token,
  });
}

export function getCurrentUser(server, tokens) {
  return supertest(server.url).get('/users/me').auth(tokens.access_token, { type: 'bearer' });
}

export function advanceClock({ clock }, seconds) {
  clock.setNow(clock.now().getTime() + seconds * 1000);
}
