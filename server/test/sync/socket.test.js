import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAccessToken } from '../support/createAccessToken.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { openSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

test('announces a write with an event that carries no data', async t => {
  const { server, employee, colleague } = await createTeam(t);
  const events = await recordEvents(t, server, colleague, 'changed');

  await createDraft(employee);

  await waitUntil(() => events.length > 0);
  assert.deepEqual(events, [[]]);
});

test('announces a write that follows another within the throttle interval', async t => {
  const { server, employee, colleague } = await createTeam(t);
  const events = await recordEvents(t, server, colleague, 'changed');

  await Promise.all([createDraft(employee), createDraft(employee)]);

  await waitUntil(() => events.length > 1);
  assert.equal(events.length, 2);
});

test('announces a write to more devices than one batch holds', async t => {
  const { server, employee, colleague } = await createTeam(t);
  const eventsByDevice = await Promise.all(
    Array.from({ length: 21 }, () => recordEvents(t, server, colleague, 'changed')),
  );

  await createDraft(employee);

  await waitUntil(() => eventsByDevice.every(events => events.length > 0));
  assert.equal(eventsByDevice.flat().length, 21);
});

test("does not announce another organisation's write", async t => {
  const { server, employee } = await createTeam(t);
  const foreignEvents = await recordEvents(t, server, addTeam(server).admin, 'changed');
  const ownEvents = await recordEvents(t, server, employee, 'changed');

  await Promise.all([createDraft(employee), createDraft(employee)]);

  await waitUntil(() => ownEvents.length > 1);
  assert.deepEqual(foreignEvents, []);
});

for (const accessToken of [undefined, 'unknown', { length: 1 }]) {
  test(`refuses a socket whose access token is ${JSON.stringify(accessToken)}`, async t => {
    const { server } = await createTeam(t);

    const error = await waitForEvent(openSocket(t, server, accessToken), 'connect_error');

    assert.equal(error.message, 'unauthorized');
  });
}

test('disconnects a socket when its access token expires', async t => {
  const { server, employee } = await createTeam(t);
  const accessToken = createAccessToken(server, employee);
  server.clock.setNow('2027-01-12T09:14:59.950Z');

  const reason = await waitForEvent(openSocket(t, server, accessToken), 'disconnect');

  assert.equal(reason, 'io server disconnect');
});
