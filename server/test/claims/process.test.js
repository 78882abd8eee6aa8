import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { createClaimTeam, postClaimCommand, runClaimCommand } from '../support/claims.js';
import { getRecord, postComment } from '../support/records.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  postCancellation,
  postProcess,
  runStepCommand,
} from '../support/workflow.js';

async function postClaimProcess({ admin }, starter, claim, steps = [ADMIN_APPROVAL]) {
  const template = await createTemplate(admin, { steps });
  return postProcess(starter, { template, targetType: 'expense_claim', targetId: claim.id });
}

async function startClaimProcess(team, steps) {
  const claim = await team.submitClaim();
  return { claim, process: (await postClaimProcess(team, team.approver, claim, steps)).body };
}

test('makes the claimant the requester', async t => {
  const team = await createClaimTeam(t);

  assert.equal((await startClaimProcess(team)).process.requesterId, team.employee.id);
});

test('forbids the claimant to start a process', async t => {
  const team = await createClaimTeam(t);

  assertProblem(
    await postClaimProcess(team, team.employee, await team.submitClaim()),
    403,
    'forbidden',
  );
});

test('refuses a process on an approved claim', async t => {
  const team = await createClaimTeam(t);

  assertProblem(
    await postClaimProcess(team, team.admin, await team.approveClaim()),
    409,
    'claim_not_submitted',
  );
});

for (const [role, action] of [
  ['approver', 'approve'],
  ['employee', 'withdraw'],
]) {
  test(`refuses to ${action} a claim in a process`, async t => {
    const team = await createClaimTeam(t);
    const { claim } = await startClaimProcess(team);

    assertProblem(await postClaimCommand(team[role], claim, action), 409, 'claim_in_process');
  });
}

test('approves the claim in the name of the last approver, when a task ends the process', async t => {
  const team = await createClaimTeam(t);
  const { claim, process } = await startClaimProcess(team, [
    ADMIN_APPROVAL,
    buildTaskStep(team.colleague),
  ]);

  await runStepCommand(
    team.colleague,
    await runStepCommand(team.admin, process, 'approve'),
    'complete',
  );

  const { status, history } = await getRecord(team.colleague, '/expenses', claim);
  assert.deepEqual([status, history.at(-1).userId], ['approved', team.admin.id]);
});

test("rejects the claim with the step's comment", async t => {
  const team = await createClaimTeam(t);
  const { claim, process } = await startClaimProcess(team);

  await runStepCommand(team.admin, process, 'reject', { comment: 'Over budget' });

  const { status, rejectReason } = await getRecord(team.employee, '/expenses', claim);
  assert.deepEqual([status, rejectReason], ['rejected', 'Over budget']);
});

test('gives the decision back to the approver when the process is cancelled', async t => {
  const team = await createClaimTeam(t);
  const { claim, process } = await startClaimProcess(team);

  await postCancellation(team.approver, process).expect(200);

  assert.equal((await runClaimCommand(team.approver, claim, 'approve')).status, 'approved');
});

test('keeps the process of a deleted claim open to comments', async t => {
  const team = await createClaimTeam(t);
  const { claim, process } = await startClaimProcess(team);
  await postCancellation(team.approver, process).expect(200);
  await runClaimCommand(team.employee, claim, 'withdraw');
  await team.employee.delete(`/expenses/${claim.id}`).expect(204);

  const response = await postComment(team.approver, process, { targetType: 'process' });

  assert.equal(response.status, 201);
});
