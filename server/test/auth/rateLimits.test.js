import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from '../../src/modules/auth/pages/signInLimiters.js';
import { addTeam } from '../support/createTeam.js';
import { failSignIns } from '../support/failSignIns.js';
import { EMAIL, postSignInForm, startServerWithAccount } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';

for (const email of [EMAIL, EMAIL.toUpperCase()]) {
  test(`blocks email=${email} after the account's repeated failures`, async t => {
    const server = await startServerWithAccount(t);
    await failSignIns(server, MAX_FAILURES_PER_ACCOUNT);

    const response = await postSignInForm(server, { email });

    assert.equal(response.status, 429);
  });
}

test('does not block a colleague of a blocked account', async t => {
  const server = await startServerWithAccount(t);
  await failSignIns(server, MAX_FAILURES_PER_ACCOUNT, { email: 'other@example.com' });

  const response = await postSignInForm(server);

  assert.equal(response.status, 303);
});

test('does not count successful sign-ins', async t => {
  const server = await startServerWithAccount(t);
  for (let index = 0; index < MAX_FAILURES_PER_ACCOUNT; index++) await postSignInForm(server);

  const response = await postSignInForm(server);

  assert.equal(response.status, 303);
});

test('blocks an address after repeated failures', async t => {
  const server = await startServerWithAccount(t);
  await failSignIns(server, MAX_FAILURES_PER_ADDRESS, { email: 'other@example.com' });

  const response = await postSignInForm(server);

  assert.equal(response.status, 429);
});

test('distinguishes addresses behind a trusted proxy', async t => {
  const server = await startServerWithAccount(t, { trustProxy: ['loopback'] });
  await failSignIns(server, MAX_FAILURES_PER_ADDRESS, { email: 'other@example.com' });

  const response = await postSignInForm(server).set('X-Forwarded-For', '192.0.2.1');

  assert.equal(response.status, 303);
});

test('tells a user past the API limit when to retry', async t => {
  const server = await startTestServer(t, { rateLimitPerMinute: 1 });
  const { employee } = addTeam(server);
  await employee.get('/users/me').expect(200);

  const response = await employee.get('/users/me').expect(429);

  assert.equal(response.body.code, 'rate_limited');
  assert.ok(Number(response.headers['retry-after']) > 0);
});

test('counts API requests for each user separately', async t => {
  const server = await startTestServer(t, { rateLimitPerMinute: 1 });
  const { employee, colleague } = addTeam(server);
  await employee.get('/users/me').expect(200);

  const response = await colleague.get('/users/me');

  assert.equal(response.status, 200);
});
