import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { MAX_FAILURES_PER_ACCOUNT } from '../../src/modules/auth/pages/signInLimiters.js';
import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  getCurrentUser,
  PASSWORD,
  postRefresh,
  postSignInForm,
  signIn,
  startServerWithAccount,
} from '../support/signIn.js';

const NEW_PASSWORD = 'trzy dębowe stoły';

async function startSignedIn(t) {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);
  const postPassword = fields =>
    supertest(server.url)
      .post('/account/password')
      .auth(tokens.access_token, { type: 'bearer' })
      .send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields });
  return { server, tokens, postPassword };
}

test('replaces the password', async t => {
  const { server, postPassword } = await startSignedIn(t);

  await postPassword().expect(200);

  assert.notEqual((await postSignInForm(server)).status, 303);
  assert.equal((await postSignInForm(server, { password: NEW_PASSWORD })).status, 303);
});

test('revokes every earlier token', async t => {
  const { server, tokens, postPassword } = await startSignedIn(t);
  const otherTokens = await signIn(server);

  await postPassword().expect(200);

  for (const oldTokens of [tokens, otherTokens]) {
    assertProblem(await getCurrentUser(server, oldTokens), 401, 'unauthorized');
    assertProblem(await postRefresh(server, oldTokens), 400, 'invalid_grant');
  }
});

test('returns valid tokens', async t => {
  const { server, postPassword } = await startSignedIn(t);

  const { body: newTokens } = await postPassword().expect(200);

  assert.equal((await getCurrentUser(server, newTokens)).status, 200);
  assert.equal((await postRefresh(server, newTokens)).status, 200);
});

for (const [field, value, code] of [
  ['currentPassword', 'not the password', 'wrong_password'],
  ['newPassword', 'short', 'password_too_short'],
  ['newPassword', 'x'.repeat(129), 'password_too_long'],
  ['newPassword', '1q2w3e4r5t6y', 'password_too_common'],
]) {
  test(`rejects ${field} with ${code}`, async t => {
    const { postPassword } = await startSignedIn(t);

    assertFieldError(await postPassword({ [field]: value }), field, code);
  });
}

test('keeps the session after a rejected change', async t => {
  const { server, tokens, postPassword } = await startSignedIn(t);

  await postPassword({ currentPassword: 'not the password' }).expect(422);

  assert.equal((await getCurrentUser(server, tokens)).status, 200);
});

test('blocks the right password after too many wrong ones', async t => {
  const { postPassword } = await startSignedIn(t);
  for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count += 1) {
    await postPassword({ currentPassword: 'not the password' }).expect(422);
  }

  assertProblem(await postPassword(), 429, 'rate_limited');
});

test('does not count a rejected new password as a failure', async t => {
  const { postPassword } = await startSignedIn(t);
  for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count += 1) {
    await postPassword({ newPassword: 'short' }).expect(422);
  }

  assert.equal((await postPassword()).status, 200);
});

test('applies one of two parallel changes', async t => {
  const { postPassword } = await startSignedIn(t);

  const responses = await Promise.all([postPassword(), postPassword()]);

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 401]);
});
