import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addUser, createTeam } from '../support/createTeam.js';
import { listValues } from '../support/records.js';
import { startRequest } from '../support/startRequest.js';
import { deactivateUser, updateUser } from '../support/users.js';

async function createTeamWithSecondAdmin(t) {
  const team = await createTeam(t);
  return { ...team, secondAdmin: addUser(team.server, { orgId: team.orgId, role: 'admin' }) };
}

test('refuses a write whose user was deactivated while its body was arriving', async t => {
  const { server, admin, employee, colleague } = await createTeam(t);
  const sendBody = await startRequest(server, employee, '/tasks');
  await deactivateUser(admin, employee, colleague);

  const task = { id: randomUUID(), title: 'Send the sample', assigneeId: colleague.id };

  assert.equal(await sendBody(JSON.stringify(task)), 401);
});

test("refuses an admin's write after a demotion while its body was arriving", async t => {
  const { server, admin, secondAdmin } = await createTeamWithSecondAdmin(t);
  const sendBody = await startRequest(server, secondAdmin, '/users');
  await updateUser(admin, secondAdmin, { role: 'employee' });

  const user = { id: randomUUID(), email: 'new@example.com', displayName: 'New', role: 'admin' };

  assert.equal(await sendBody(JSON.stringify(user)), 403);
});

test('gives no activation link to an admin who was deactivated during the request', async t => {
  const { server, admin, secondAdmin } = await createTeamWithSecondAdmin(t);
  const sendBody = await startRequest(server, secondAdmin, `/users/${admin.id}/activation-link`);
  await deactivateUser(admin, secondAdmin, admin);

  assert.equal(await sendBody('{}'), 401);
});

test('imports no row for an admin who was demoted during the upload', async t => {
  const { server, admin, secondAdmin } = await createTeamWithSecondAdmin(t);
  const form = new FormData();
  form.set('file', new Blob(['Name\nDrewpol']), 'companies.csv');
  const upload = new Response(form);
  const headers = { 'Content-Type': upload.headers.get('Content-Type') };
  const sendBody = await startRequest(server, secondAdmin, '/imports/companies', headers);
  await updateUser(admin, secondAdmin, { role: 'employee' });

  const status = await sendBody(await upload.text());

  const names = await listValues(admin, '/companies', 'name');
  assert.deepEqual({ status, names }, { status: 403, names: [] });
});
