import { getActiveStep } from '@parafa/domain/processes';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addUser } from '../support/createTeam.js';
import { listKinds, runDueWorkAt } from '../support/notifications.js';
import { getRecord } from '../support/records.js';
import { runStepCommand, startDocumentProcess } from '../support/workflow.js';

const AFTER_ABSENCE = '2027-01-15T23:00:00Z';

function postAbsence(client, user, substitute, fields) {
  const dates = { startDate: '2027-01-12', endDate: '2027-01-15' };
  return client.post(`/users/${user.id}/set-absence`, {
    substituteId: substitute.id,
    ...dates,
    ...fields,
  });
}

function setAbsence(user, substitute, fields) {
  return postAbsence(user, user, substitute, fields).expect(200);
}

/** A team with `deputy`, a second approver. `startApproval` starts a process that waits for `approver`. */
async function createFixture(t) {
  const team = await createClaimTeam(t);
  const { server, orgId, admin, employee } = team;
  return {
    ...team,
    deputy: addUser(server, { orgId, role: 'approver' }),
    startApproval: async () => (await startDocumentProcess({ admin, starter: employee })).process,
    getStep: async process => getActiveStep(await getRecord(admin, '/workflow/instances', process)),
    deactivateUser: (user, successor) =>
      admin.post(`/users/${user.id}/deactivate`, { successorId: successor.id }).expect(200),
  };
}

test('gives a waiting step to the substitute at once, and names both users', async t => {
  const { approver, deputy, startApproval, getStep } = await createFixture(t);
  const process = await startApproval();

  await setAbsence(approver, deputy);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [deputy.id, approver.id]);
});

test('notifies only the substitute of a new step', async t => {
  const { approver, deputy, startApproval } = await createFixture(t);
  await setAbsence(approver, deputy);

  await startApproval();

  assert.deepEqual(
    [await listKinds(deputy), await listKinds(approver)],
    [['approval_assigned'], []],
  );
});

test('starts an absence at midnight in the organisation’s time zone', async t => {
  const { server, approver, deputy, submitClaim } = await createFixture(t);
  const claim = await submitClaim();
  await setAbsence(approver, deputy, { startDate: '2027-01-13' });
  await runDueWorkAt(server, '2027-01-12T22:59:00Z');
  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, approver.id);

  await runDueWorkAt(server, '2027-01-12T23:00:00Z');

  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, deputy.id);
});

test('returns an open step after the last day', async t => {
  const { server, approver, deputy, startApproval, getStep } = await createFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await runDueWorkAt(server, AFTER_ABSENCE);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [approver.id, null]);
});

test('returns an open claim when the absence is ended early', async t => {
  const { approver, deputy, submitClaim } = await createFixture(t);
  await setAbsence(approver, deputy);
  const claim = await submitClaim();

  await approver.post(`/users/${approver.id}/end-absence`).expect(200);

  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, approver.id);
});

test('names both users in the history of a claim that the substitute approved', async t => {
  const { approver, deputy, submitClaim } = await createFixture(t);
  await setAbsence(approver, deputy);

  const { history } = await runClaimCommand(deputy, await submitClaim(), 'approve');

  const { userId, onBehalfOfId } = history.at(-1);
  assert.deepEqual([userId, onBehalfOfId], [deputy.id, approver.id]);
});

test('moves nothing for an absence that passed during downtime', async t => {
  const { server, approver, deputy, startApproval, getStep } = await createFixture(t);
  const process = await startApproval();
  await setAbsence(approver, deputy, { startDate: '2027-01-13' });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.deepEqual((await getStep(process)).reassignments, []);
});

test('does not return a step that the substitute has reassigned', async t => {
  const { server, admin, approver, deputy, startApproval, getStep } = await createFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();
  await runStepCommand(deputy, process, 'reassign', { assigneeId: admin.id });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.equal((await getStep(process)).assigneeId, admin.id);
});

test('never makes the substitute the approver of their own claim', async t => {
  const { server, orgId, admin, approver, submitClaim } = await createFixture(t);
  const report = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  await setAbsence(approver, report);

  const claim = await submitClaim(report);

  assert.equal(claim.approverId, admin.id);
});

test('does not loop between two users who name each other', async t => {
  const { server, admin, approver, deputy, startApproval, getStep } = await createFixture(t);
  await setAbsence(approver, deputy);
  await setAbsence(deputy, approver);
  const process = await startApproval();

  await runDueWorkAt(server, '2027-01-13T09:00:00Z');

  const { reassignments } = await getStep(process);
  assert.deepEqual(
    reassignments.map(({ toUserId }) => toUserId),
    [admin.id],
  );
});

test('makes the successor of a deactivated substitute the new substitute', async t => {
  const { admin, approver, deputy, startApproval, getStep, deactivateUser } =
    await createFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await deactivateUser(deputy, admin);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [admin.id, approver.id]);
});

test('gives the work of an absent user who is deactivated to their successor', async t => {
  const { admin, approver, deputy, startApproval, getStep, deactivateUser } =
    await createFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await deactivateUser(approver, admin);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [admin.id, null]);
});

test('lets an admin set another user’s absence', async t => {
  const { admin, approver, deputy } = await createFixture(t);

  const response = await postAbsence(admin, approver, deputy);

  assert.equal(response.body.absence.substituteId, deputy.id);
});

test('forbids a manager to set or end a report’s absence', async t => {
  const { approver, employee, deputy } = await createFixture(t);

  assertProblem(await postAbsence(approver, employee, deputy), 403, 'forbidden');
  assertProblem(await approver.post(`/users/${employee.id}/end-absence`), 403, 'forbidden');
});

test('rejects a user as their own substitute', async t => {
  const { approver } = await createFixture(t);

  const response = await postAbsence(approver, approver, approver);

  assertFieldError(response, 'substituteId', 'substitute_is_self');
});

test('names both users in the history of a document whose step went to the substitute', async t => {
  const { admin, approver, deputy, startApproval } = await createFixture(t);
  await setAbsence(approver, deputy);
  const { targetId } = await startApproval();

  const { items } = (await admin.get(`/history/document/${targetId}`).expect(200)).body;

  const { changes } = items.find(entry => entry.action === 'substitute');
  assert.deepEqual(
    changes.map(({ newValue }) => newValue),
    [deputy.id, approver.id],
  );
});
