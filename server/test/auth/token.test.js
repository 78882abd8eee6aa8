import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import {
  advanceClock,
  EMAIL,
  getAuthorizationCode,
  getCurrentUser,
  postCode,
  postForm,
  signIn,
  startServerWithAccount,
} from '../support/signIn.js';

test("exchanges a code for the user's access token", async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.body.email, EMAIL);
});

test('describes the tokens with the fields of RFC 6749', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);

  const response = await postCode(server, code);

  assert.equal(response.body.token_type, 'Bearer');
  assert.equal(response.body.expires_in, 900);
});

test('forbids caching of a token response', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);

  const response = await postCode(server, code);

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('rejects a wrong code verifier', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);

  const response = await postCode(server, code, { code_verifier: 'w'.repeat(43) });

  assert.equal(response.body.error, 'invalid_grant');
});

test('rejects a code with another redirect URI', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);

  const response = await postCode(server, code, { redirect_uri: 'app.other:/callback' });

  assert.equal(response.body.error, 'invalid_grant');
});

test('rejects a code after 60 seconds', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);
  advanceClock(server, 60);

  const response = await postCode(server, code);

  assert.equal(response.body.error, 'invalid_grant');
});

test('rejects a second exchange of a code', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);
  await postCode(server, code).expect(200);

  const response = await postCode(server, code);

  assert.equal(response.body.error, 'invalid_grant');
});

test('revokes the session when its code is reused', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);
  const tokens = (await postCode(server, code)).body;
  await postCode(server, code);

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.status, 401);
});

test('rejects an unknown client', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);

  const response = await postCode(server, code, { client_id: 'other' });

  assert.equal(response.body.error, 'invalid_client');
});

test('rejects the password grant', async t => {
  const server = await startServerWithAccount(t);

  const response = await postForm(server, '/auth/token', { grant_type: 'password' });

  assert.equal(response.body.error, 'unsupported_grant_type');
});

test('names a missing parameter', async t => {
  const server = await startServerWithAccount(t);

  const response = await supertest(server.url).post('/auth/token').expect(400);

  assert.deepEqual(response.body, {
    error: 'invalid_request',
    error_description: 'grant_type is missing or not a string',
    code: 'invalid_request',
  });
});

test('reports malformed JSON as an invalid request', async t => {
  const server = await startServerWithAccount(t);

  const response = await supertest(server.url).post('/auth/token').type('json').send('{');

  assert.equal(response.body.error, 'invalid_request');
});

test('rejects an access token after 15 minutes', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  advanceClock(server, 15 * 60);

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.status, 401);
});

test('rejects the access token of an inactive user', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  server.database.execute('UPDATE users SET active = 0');

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.status, 401);
});

test('rejects the code of an inactive user', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);
  server.database.execute('UPDATE users SET active = 0');

  const response = await postCode(server, code);

  assert.equal(response.body.error, 'invalid_grant');
});
