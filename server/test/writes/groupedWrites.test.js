import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addTeam, createTeam } from '../support/createTeam.js';
import { listValues } from '../support/records.js';
import { startRequest } from '../support/startRequest.js';
import { startTestServer } from '../support/startTestServer.js';

/** The bodies arrive in one turn of the event loop, so their writes share a transaction. */
function sendBodies(senders, bodies) {
  return Promise.all(senders.map((sendBody, index) => sendBody(JSON.stringify(bodies[index]))));
}

test('applies a write once when its repeat is in the same group', async t => {
  const { server, employee } = await createTeam(t);
  const headers = { 'Idempotency-Key': 'change-1' };
  const task = { id: randomUUID(), title: 'Send the sample' };
  const senders = [
    await startRequest(server, employee, '/tasks', headers),
    await startRequest(server, employee, '/tasks', headers),
  ];

  assert.deepEqual(await sendBodies(senders, [task, task]), [201, 201]);
});

test('refuses the write of a user who is deactivated earlier in its group', async t => {
  const { server, admin, employee, colleague } = await createTeam(t);
  const senders = [
    await startRequest(server, admin, `/users/${employee.id}/deactivate`),
    await startRequest(server, employee, '/companies'),
  ];

  const statuses = await sendBodies(senders, [
    { successorId: colleague.id },
    { id: randomUUID(), name: 'Drewpol' },
  ]);

  assert.deepEqual(statuses, [200, 401]);
});

test('stores a write whose group has another that fills the database', async t => {
  const server = await startTestServer(t, { logLevel: 'silent' });
  const { employee } = addTeam(server);
  const senders = [
    await startRequest(server, employee, '/companies'),
    await startRequest(server, employee, '/tasks'),
  ];
  const { connection } = server.database;
  connection.exec('VACUUM');
  connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true }) + 2}`);

  const statuses = await sendBodies(senders, [
    { id: randomUUID(), name: 'Drewpol' },
    { id: randomUUID(), title: 'Send the sample', description: 'x'.repeat(10_000) },
  ]);

  const names = await listValues(employee, '/companies', 'name');
  assert.deepEqual({ statuses, names }, { statuses: [201, 507], names: ['Drewpol'] });
});
