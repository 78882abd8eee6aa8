import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { createClaim, createClaimTeam } from '../support/claims.js';
import { addUser } from '../support/createTeam.js';
import { getRecord } from '../support/records.js';

function deactivateUser(admin, leaver, successor) {
  return admin.post(`/users/${leaver.id}/deactivate`, { successorId: successor.id }).expect(200);
}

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
