import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';

import { addTeam } from '../support/createTeam.js';
import {
  advanceClock,
  getAuthorizationCode,
  getCurrentUser,
  postCode,
  postRefresh,
  startServerWithAccount,
} from '../support/signIn.js';
import { TEST_START_TIME } from '../support/startTestServer.js';

async function signInDevice(server, deviceName) {
  const code = await getAuthorizationCode(server);
  const { body: tokens } = await postCode(server, code, { device_name: deviceName }).expect(200);
  const sendRequest = (method, path) =>
    supertest(server.url)[method](path).auth(tokens.access_token, { type: 'bearer' });
  return {
    tokens,
    listSessions: async () =>
      (await sendRequest('get', '/account/sessions').expect(200)).body.items,
    delete: path => sendRequest('delete', path).expect(204),
  };
}

async function startWithTwoDevices(t) {
  const server = await startServerWithAccount(t);
  const tablet = await signInDevice(server, 'iPad Air');
  return { server, tablet, phone: await signInDevice(server, 'Pixel 8') };
}

test('lists the current device first', async t => {
  const { phone } = await startWithTwoDevices(t);

  const sessions = await phone.listSessions();

  assert.deepEqual(
    sessions.map(session => [session.deviceName, session.isCurrent]),
    [
      ['Pixel 8', true],
      ['iPad Air', false],
    ],
  );
});

test("lists no other user's device", async t => {
  const { server, phone } = await startWithTwoDevices(t);

  await addTeam(server).admin.get('/users/me').expect(200);

  assert.equal((await phone.listSessions()).length, 2);
});

test('reports the last token refresh as the last use', async t => {
  const { server, phone, tablet } = await startWithTwoDevices(t);
  advanceClock(server, 600);
  await postRefresh(server, tablet.tokens).expect(200);

  const [, { signedInAt, lastUsedAt }] = await phone.listSessions();

  assert.deepEqual([signedInAt, lastUsedAt], [TEST_START_TIME, server.clock.now().toISOString()]);
});

test('omits an expired session', async t => {
  const { server } = await startWithTwoDevices(t);
  advanceClock(server, 91 * 24 * 60 * 60);
  const newPhone = await signInDevice(server, 'iPhone 16');

  assert.equal((await newPhone.listSessions()).length, 1);
});

test('revokes one session', async t => {
  const { server, phone, tablet } = await startWithTwoDevices(t);
  const [, tabletSession] = await phone.listSessions();

  await phone.delete(`/account/sessions/${tabletSession.id}`);

  assert.equal((await getCurrentUser(server, tablet.tokens)).status, 401);
});

test('revokes every session but the current one', async t => {
  const { phone } = await startWithTwoDevices(t);

  await phone.delete('/account/sessions');

  assert.deepEqual(
    (await phone.listSessions()).map(session => session.deviceName),
    ['Pixel 8'],
  );
});

test("revokes no other user's session", async t => {
  const { server, phone } = await startWithTwoDevices(t);
  const [session] = await phone.listSessions();
  const { admin } = addTeam(server);

  await admin.delete(`/account/sessions/${session.id}`).expect(204);
  await admin.delete('/account/sessions').expect(204);

  assert.equal((await phone.listSessions()).length, 2);
});
