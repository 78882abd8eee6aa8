import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { issueActivationUrl } from '../../src/modules/auth/activation.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/modules/auth/pages/signInLimiters.js';
import { failSignIns } from '../support/failSignIns.js';
import {
  advanceClock,
  getAuthorizationCode,
  getCurrentUser,
  postCode,
  postForm,
  postSignInForm,
  signIn,
  startServerWithAccount,
} from '../support/signIn.js';

const NEW_PASSWORD = 'oak boards in january';

function issueToken({ database, clock, config, adminId }) {
  const url = issueActivationUrl(
    { database, now: clock.now(), publicUrl: config.publicUrl },
    adminId,
  );
  return new URL(url).searchParams.get('token');
}

function postPassword(server, token, password = NEW_PASSWORD) {
  return postForm(server, '/auth/activate', { token, password });
}

test('signs in with the password set at the link', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  await postPassword(server, token).expect(200);

  const response = await postSignInForm(server, { password: NEW_PASSWORD });

  assert.equal(response.status, 303);
});

test('rejects the previous password after a reset', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  await postPassword(server, token).expect(200);

  const response = await postSignInForm(server);

  assert.equal(response.status, 401);
});

test('keeps the previous password until the link is used', async t => {
  const server = await startServerWithAccount(t);
  issueToken(server);

  const response = await postSignInForm(server);

  assert.equal(response.status, 303);
});

test('tells the user what to type in the app', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);

  const response = await postPassword(server, token);

  assert.match(response.text.replace(/<.+?>/g, ''), /nowak-meble@parafa\.example\.com/);
});

test('keeps a link valid after it is opened', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  await supertest(server.url).get('/auth/activate').query({ token }).expect(200);

  const response = await postPassword(server, token);

  assert.equal(response.status, 200);
});

test('rejects a used link', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  await postPassword(server, token).expect(200);

  const response = await postPassword(server, token);

  assert.equal(response.status, 410);
});

test('accepts only one of two concurrent submissions', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);

  const responses = await Promise.all([postPassword(server, token), postPassword(server, token)]);

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 410]);
});

test('accepts a link just before 72 hours', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  advanceClock(server, 72 * 60 * 60 - 1);

  const response = await postPassword(server, token);

  assert.equal(response.status, 200);
});

test('rejects a link after 72 hours', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  advanceClock(server, 72 * 60 * 60);

  const response = await postPassword(server, token);

  assert.equal(response.status, 410);
});

test('rejects a link that a newer one replaced', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  issueToken(server);

  const response = await postPassword(server, token);

  assert.equal(response.status, 410);
});

test('rejects the link of an inactive user', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  server.database.execute('UPDATE users SET active = 0');

  const response = await postPassword(server, token);

  assert.equal(response.status, 410);
});

test('explains that a password is too short', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);

  const response = await postPassword(server, token, 'short').expect(422);

  assert.match(response.text, /Hasło jest za krótkie/);
});

test('explains that a password is too common', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);

  const response = await postPassword(server, token, '1QAZ2wsx3edc').expect(422);

  assert.match(response.text, /zbyt popularne/);
});

test('keeps the link after a rejected password', async t => {
  const server = await startServerWithAccount(t);
  const token = issueToken(server);
  await postPassword(server, token, 'short');

  const response = await postPassword(server, token);

  assert.equal(response.status, 200);
});

test('revokes access tokens when the password changes', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  await postPassword(server, issueToken(server));

  const response = await getCurrentUser(server, tokens);

  assert.equal(response.status, 401);
});

test('revokes authorization codes when the password changes', async t => {
  const server = await startServerWithAccount(t);
  const code = await getAuthorizationCode(server);
  await postPassword(server, issueToken(server));

  const response = await postCode(server, code);

  assert.equal(response.body.error, 'invalid_grant');
});

test("lifts the account's sign-in limit after a reset", async t => {
  const server = await startServerWithAccount(t);
  await failSignIns(server, MAX_FAILURES_PER_ACCOUNT);
  await postPassword(server, issueToken(server));

  const response = await postSignInForm(server, { password: NEW_PASSWORD });

  assert.equal(response.status, 303);
});
