import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { createClaim, createClaimTeam } from '../support/claims.js';
import { addUser } from '../support/createTeam.js';
import { getRecord } from '../support/records.js';
import { deactivateUser, updateUser } from '../support/users.js';

test("locks the organisation's currency after the first claim", async t => {
  const { admin, employee } = await createClaimTeam(t);
  const { updatedAt } = await createClaim(employee);

  const response = await admin.patch('/organisation', {
    baseUpdatedAt: updatedAt,
    currency: 'EUR',
  });

  assertFieldError(response, 'currency', 'currency_locked');
});

test("hands a deactivated approver's waiting claim to the successor", async t => {
  const { server, orgId, admin, approver, submitClaim } = await createClaimTeam(t);
  const successor = addUser(server, { orgId, role: 'approver' });
  const claim = await submitClaim();

  await deactivateUser(admin, approver, successor);

  assert.equal((await getRecord(successor, '/expenses', claim)).approverId, successor.id);
});

test('does not make the successor the approver of their own claim', async t => {
  const { server, orgId, admin, approver, submitClaim } = await createClaimTeam(t);
  const successor = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  const claim = await submitClaim(successor);

  await deactivateUser(admin, approver, successor);

  assert.equal((await getRecord(successor, '/expenses', claim)).approverId, admin.id);
});

test("routes the only admin's own claim to the manager that they are given", async t => {
  const { admin, approver, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim(admin);

  await updateUser(admin, admin, { managerId: approver.id });

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, approver.id);
});

test("routes the only admin's own claim to a new second admin", async t => {
  const { admin, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim(admin);
  const user = {
    id: randomUUID(),
    displayName: 'Ola Bąk',
    email: 'ola@example.com',
    role: 'admin',
  };

  await admin.post('/users', user).expect(201);

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, user.id);
});

test('routes a submitted claim again when its approver becomes an employee', async t => {
  const { admin, approver, employee, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();
  await updateUser(admin, employee, { managerId: null });

  await updateUser(admin, approver, { role: 'employee' });

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, admin.id);
});

test("keeps a submitted claim with its approver when the claimant's manager changes", async t => {
  const { admin, approver, employee, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();

  await updateUser(admin, employee, { managerId: admin.id });

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, approver.id);
});
