import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import {
  advanceClock,
  getCurrentUser,
  postForm,
  postRefresh,
  signIn,
  startServerWithAccount,
} from '../support/signIn.js';

test('replaces an expired access token', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  advanceClock(server, 60 * 60);
  const refreshed = (await postRefresh(server, tokens)).body;

  const response = await getCurrentUser(server, refreshed);

  assert.equal(response.status, 200);
});

test('rotates the refresh token', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);

  const response = await postRefresh(server, tokens).expect(200);

  assert.notEqual(response.body.refresh_token, tokens.refresh_token);
});

test('accepts a JSON body', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);

  const response = await supertest(server.url)
    .post('/auth/refresh')
    .send({ refresh_token: tokens.refresh_token });

  assert.equal(response.status, 200);
});

test('accepts the refresh grant at the token endpoint', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);

  const response = await postForm(server, '/auth/token', {
    grant_type: 'refresh_token',
    refresh_token: tokens.refresh_token,
  });

  assert.equal(response.status, 200);
});

test('continues the session after a lost response', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  await postRefresh(server, tokens).expect(200);
  const retried = (await postRefresh(server, tokens).expect(200)).body;

  const response = await postRefresh(server, retried);

  assert.equal(response.status, 200);
});

test('rejects a refresh token after its successor was used', async t => {
  const server = await startServerWithAccount(t);
  const first = await signIn(server);
  const second = (await postRefresh(server, first).expect(200)).body;
  await postRefresh(server, second).expect(200);

  const response = await postRefresh(server, first);

  assert.equal(response.body.error, 'invalid_grant');
});

test('revokes the session when a superseded refresh token is used', async t => {
  const server = await startServerWithAccount(t);
  const first = await signIn(server);
  const second = (await postRefresh(server, first).expect(200)).body;
  const third = (await postRefresh(server, second).expect(200)).body;
  await postRefresh(server, first);

  const response = await getCurrentUser(server, third);

  assert.equal(response.status, 401);
});

test('rejects a refresh token after 90 days without use', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  advanceClock(server, 90 * 24 * 60 * 60);

  const response = await postRefresh(server, tokens);

  assert.equal(response.body.error, 'invalid_grant');
});

test('rejects the refresh token of an inactive user', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  server.database.execute('UPDATE users SET active = 0');

  const response = await postRefresh(server, tokens);

  assert.equal(response.body.error, 'invalid_grant');
});

test('revoking the refresh token revokes the access token', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  await postForm(server, '/auth/revoke', { token: tokens.refresh_token }).expect(200);

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.status, 401);
});

test('revoking the access token revokes the refresh token', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  await postForm(server, '/auth/revoke', { token: tokens.access_token }).expect(200);

  const response = await postRefresh(server, tokens);

  assert.equal(response.body.error, 'invalid_grant');
});

test("signing out leaves the user's other device signed in", async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  const otherTokens = await signIn(server);
  await postForm(server, '/auth/revoke', { token: tokens.refresh_token });

  const response = await getCurrentUser(server, otherTokens);

  assert.equal(response.status, 200);
});

test('accepts the revocation of an unknown token', async t => {
  const server = await startServerWithAccount(t);

  const response = await postForm(server, '/auth/revoke', { token: 'unknown' });

  assert.equal(response.status, 200);
});
