import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createRegisteredDocument } from '../support/documents.js';

const LATEST_BASE = '2100-01-01T00:00:00Z';

function patchUser(client, user, fields) {
  return client.patch(`/users/${user.id}`, { baseUpdatedAt: LATEST_BASE, ...fields });
}

function listInvalidatedUserIds({ database }) {
  return database.getValues('SELECT id FROM users WHERE access_version > 0 ORDER BY sequence');
}

test('finds a user by the changed name', async t => {
  const { admin, employee } = await createTeam(t);
  await patchUser(admin, employee, { displayName: 'Łucja Żak' }).expect(200);

  const response = await admin.get('/users', { q: 'lucja' });

  assert.deepEqual(
    response.body.items.map(user => user.id),
    [employee.id],
  );
});

test('lets only an admin change a user', async t => {
  const { employee } = await createTeam(t);

  const response = await patchUser(employee, employee, { role: 'admin' });

  assert.equal(response.status, 403);
});

test('rejects a change from a stale base', async t => {
  const { admin, employee } = await createTeam(t);

  const response = await patchUser(admin, employee, {
    role: 'approver',
    baseUpdatedAt: '2020-01-01T00:00:00Z',
  });

  assert.equal(response.body.code, 'conflict');
});

test("rejects another user's e-mail", async t => {
  const { admin, employee, colleague } = await createTeam(t);

  const response = await patchUser(admin, employee, { email: colleague.email });

  assertFieldError(response, 'email', 'email_in_use');
});

test('rejects a manager cycle', async t => {
  const { admin, approver } = await createTeam(t);
  await patchUser(admin, approver, { managerId: admin.id }).expect(200);

  const response = await patchUser(admin, admin, { managerId: approver.id });

  assertFieldError(response, 'managerId', 'manager_cycle');
});

test('does not demote the last admin', async t => {
  const { admin } = await createTeam(t);

  const response = await patchUser(admin, admin, { role: 'approver' });

  assertFieldError(response, 'role', 'last_admin');
});

test('demotes an admin when there is another', async t => {
  const { admin, approver } = await createTeam(t);
  await patchUser(admin, approver, { role: 'admin' }).expect(200);

  const response = await patchUser(admin, admin, { role: 'employee' });

  assert.equal(response.body.role, 'employee');
});

test('does not make a manager with direct reports an employee', async t => {
  const { admin, approver } = await createTeam(t);

  const response = await patchUser(admin, approver, { role: 'employee' });

  assertFieldError(response, 'role', 'has_direct_reports');
});

test("hides a user's documents from the previous manager", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await patchUser(admin, employee, { managerId: null }).expect(200);

  const response = await approver.get(`/documents/${document.id}`);

  assert.equal(response.status, 404);
});

test("shows a user's documents to the new manager", async t => {
  const { admin, approver, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(colleague);
  await patchUser(admin, colleague, { managerId: approver.id }).expect(200);

  const response = await approver.get(`/documents/${document.id}`);

  assert.equal(response.status, 200);
});

test('invalidates the sync cursors of both managers', async t => {
  const { server, admin, approver, employee } = await createTeam(t);

  await patchUser(admin, employee, { managerId: admin.id }).expect(200);

  assert.deepEqual(listInvalidatedUserIds(server), [admin.id, approver.id]);
});

test('invalidates the sync cursor of a user whose role changed', async t => {
  const { server, admin, employee } = await createTeam(t);

  await patchUser(admin, employee, { role: 'admin' }).expect(200);

  assert.deepEqual(listInvalidatedUserIds(server), [employee.id]);
});

test('invalidates no sync cursor for a change of name', async t => {
  const { server, admin, employee } = await createTeam(t);

  await patchUser(admin, employee, { displayName: 'Piotr Lis' }).expect(200);

  assert.deepEqual(listInvalidatedUserIds(server), []);
});
