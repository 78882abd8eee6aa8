import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';

function postUser(client, fields) {
  return client.post('/users', {
    id: randomUUID(),
    displayName: 'Piotr Lis',
    email: 'piotr@example.com',
    role: 'employee',
    ...fields,
  });
}

test('creates a user who is not yet activated', async t => {
  const { admin } = await createTeam(t);

  const response = await postUser(admin).expect(201);

  assert.equal(response.body.isActivated, false);
});

test('orders users with the same createdAt by sequence', async t => {
  const { admin } = await createTeam(t);

  const first = await postUser(admin, { email: 'first@example.com' }).expect(201);
  const second = await postUser(admin, { email: 'second@example.com' }).expect(201);

  assert.equal(first.body.createdAt, second.body.createdAt);
  assert.ok(first.body.sequence < second.body.sequence);
});

test('stores the e-mail trimmed and in lower case', async t => {
  const { admin } = await createTeam(t);

  const response = await postUser(admin, { email: ' Łucja@Example.com ' });

  assert.equal(response.body.email, 'łucja@example.com');
});

test('lets only an admin create a user', async t => {
  const { approver } = await createTeam(t);

  const response = await postUser(approver);

  assert.equal(response.status, 403);
});

test('rejects an e-mail that the organisation already has', async t => {
  const { admin, employee } = await createTeam(t);

  const response = await postUser(admin, { email: employee.email.toUpperCase() });

  assertFieldError(response, 'email', 'email_in_use');
});

test('accepts an e-mail that another organisation has', async t => {
  const { server, admin } = await createTeam(t);

  const response = await postUser(admin, { email: addTeam(server).employee.email });

  assert.equal(response.status, 201);
});

test('rejects an employee as the manager', async t => {
  const { admin, employee } = await createTeam(t);

  const response = await postUser(admin, { managerId: employee.id });

  assertFieldError(response, 'managerId', 'approver_required');
});

test('rejects a manager from another organisation', async t => {
  const { server, admin } = await createTeam(t);

  const response = await postUser(admin, { managerId: addTeam(server).approver.id });

  assertFieldError(response, 'managerId', 'not_found');
});

test('rejects an inactive manager', async t => {
  const { server, admin, approver } = await createTeam(t);
  server.database.execute('UPDATE users SET active = 0 WHERE id = @id', { id: approver.id });

  const response = await postUser(admin, { managerId: approver.id });

  assertFieldError(response, 'managerId', 'not_found');
});
