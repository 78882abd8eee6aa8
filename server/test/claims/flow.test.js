import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  createClaim,
  createClaimTeam,
  postClaimCommand,
  runClaimCommand,
} from '../support/claims.js';
import { addUser } from '../support/createTeam.js';

test("routes a claim to the claimant's manager", async t => {
  const { approver, submitClaim } = await createClaimTeam(t);

  assert.equal((await submitClaim()).approverId, approver.id);
});

test('routes the claim of a user with no manager to an admin', async t => {
  const { admin, colleague, submitClaim } = await createClaimTeam(t);

  assert.equal((await submitClaim(colleague)).approverId, admin.id);
});

test("routes an admin's claim to a second admin", async t => {
  const { server, orgId, admin, submitClaim } = await createClaimTeam(t);
  const secondAdmin = addUser(server, { orgId, role: 'admin' });

  assert.equal((await submitClaim(admin)).approverId, secondAdmin.id);
});

test('forbids an admin to decide their own claim while a second admin exists', async t => {
  const { server, orgId, admin, submitClaim } = await createClaimTeam(t);
  addUser(server, { orgId, role: 'admin' });

  assertProblem(
    await postClaimCommand(admin, await submitClaim(admin), 'approve'),
    403,
    'forbidden',
  );
});

test('records that the only admin decided their own claim', async t => {
  const { admin, submitClaim } = await createClaimTeam(t);

  const claim = await runClaimCommand(admin, await submitClaim(admin), 'approve');

  assert.equal(claim.history.at(-1).isOwnDecision, true);
});

test("records that an admin decided in the approver's place", async t => {
  const { admin, approver, submitClaim } = await createClaimTeam(t);

  const claim = await runClaimCommand(admin, await submitClaim(), 'approve');

  assert.equal(claim.history.at(-1).onBehalfOfId, approver.id);
});

test('blocks submitting a claim with no lines', async t => {
  const { employee } = await createClaimTeam(t);

  const response = await postClaimCommand(employee, await createClaim(employee), 'submit');

  assertFieldError(response, 'lines', 'line_required');
});

test('blocks submitting only the line over 100.00 after conversion that has no receipt', async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const lines = ['23.53', '23.54'].map(amountGross =>
    buildLine({ amountGross, currency: 'EUR', exchangeRate: '4.25' }),
  );

  const response = await postClaimCommand(employee, await createClaim(employee, lines), 'submit');

  assertFieldError(response, 'lines.1.receiptKey', 'receipt_required');
});

test('returns a withdrawn claim to draft', async t => {
  const { employee, submitClaim } = await createClaimTeam(t);

  const claim = await runClaimCommand(employee, await submitClaim(), 'withdraw');

  assert.deepEqual([claim.status, claim.approverId], ['draft', null]);
});

test('needs a reason to reject', async t => {
  const { approver, submitClaim } = await createClaimTeam(t);

  const response = await postClaimCommand(approver, await submitClaim(), 'reject', { reason: ' ' });

  assertFieldError(response, 'reason', 'reason_required');
});

test('keeps the earlier reason in the history of a resubmitted claim', async t => {
  const { employee, approver, submitClaim } = await createClaimTeam(t);
  const rejected = await runClaimCommand(approver, await submitClaim(), 'reject', {
    reason: 'Wrong date',
  });

  const claim = await runClaimCommand(employee, rejected, 'submit');

  assert.deepEqual(
    claim.history.map(entry => entry.reason),
    [null, 'Wrong date', null],
  );
});

test('refuses an approval of a claim that was changed and resubmitted meanwhile', async t => {
  const { employee, approver, buildLine, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();
  await runClaimCommand(employee, claim, 'withdraw');
  await runClaimCommand(employee, claim, 'save-line', buildLine());
  await runClaimCommand(employee, claim, 'submit');

  const response = await postClaimCommand(approver, claim, 'approve', {
    baseUpdatedAt: claim.updatedAt,
  });

  assertProblem(response, 409, 'conflict');
});

test('marks an approved claim as paid', async t => {
  const { admin, approveClaim } = await createClaimTeam(t);

  assert.equal((await runClaimCommand(admin, await approveClaim(), 'mark-paid')).status, 'paid');
});

test('returns an approved claim to its claimant with the reason', async t => {
  const { admin, approveClaim } = await createClaimTeam(t);

  const claim = await runClaimCommand(admin, await approveClaim(), 'return', {
    reason: 'No tax ID',
  });

  assert.deepEqual([claim.status, claim.rejectReason], ['rejected', 'No tax ID']);
});

for (const [role, action] of [
  ['employee', 'approve'],
  ['employee', 'reject'],
  ['approver', 'withdraw'],
  ['admin', 'submit'],
  ['approver', 'mark-paid'],
  ['approver', 'return'],
]) {
  test(`forbids the ${role} to ${action} the employee's claim`, async t => {
    const team = await createClaimTeam(t);

    assertProblem(
      await postClaimCommand(team[role], await team.submitClaim(), action),
      403,
      'forbidden',
    );
  });
}

for (const [role, action, code] of [
  ['employee', 'submit', 'claim_locked'],
  ['employee', 'withdraw', 'claim_not_submitted'],
  ['approver', 'reject', 'claim_not_submitted'],
  ['admin', 'mark-paid', 'claim_not_approved'],
  ['admin', 'return', 'claim_not_approved'],
]) {
  test(`refuses to ${action} a paid claim`, async t => {
    const team = await createClaimTeam(t);
    const claim = await runClaimCommand(team.admin, await team.approveClaim(), 'mark-paid');

    assertProblem(await postClaimCommand(team[role], claim, action), 409, code);
  });
}
