import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  AFTER_ABSENCE,
  createAbsenceFixture,
  postAbsence,
  setAbsence,
} from '../support/absences.js';
import { assertFieldError, assertProblem } from '../support/assertions.js';
import { runClaimCommand } from '../support/claims.js';
import { addUser } from '../support/createTeam.js';
import { listKinds, runDueWorkAt } from '../support/notifications.js';
import { getRecord } from '../support/records.js';
import { deactivateUser } from '../support/users.js';
import { runStepCommand } from '../support/workflow.js';

test('gives an active step to the substitute at once', async t => {
  const { approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  const process = await startApproval();

  await setAbsence(approver, deputy);

  assert.equal((await getStep(process)).assigneeId, deputy.id);
});

test('names the absent user on a step that the substitute holds', async t => {
  const { approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);

  const process = await startApproval();

  assert.equal((await getStep(process)).absentUserId, approver.id);
});

test('notifies only the substitute of a new step', async t => {
  const { approver, deputy, startApproval } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);

  await startApproval();

  assert.deepEqual(
    [await listKinds(deputy), await listKinds(approver)],
    [['approval_assigned'], []],
  );
});

test('starts an absence at midnight in the organisation’s time zone', async t => {
  const { server, approver, deputy, submitClaim } = await createAbsenceFixture(t);
  const claim = await submitClaim();
  await setAbsence(approver, deputy, { startDate: '2027-01-13' });
  await runDueWorkAt(server, '2027-01-12T22:59:00Z');
  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, approver.id);

  await runDueWorkAt(server, '2027-01-12T23:00:00Z');

  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, deputy.id);
});

test('returns an open step after the last day', async t => {
  const { server, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await runDueWorkAt(server, AFTER_ABSENCE);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [approver.id, null]);
});

test('returns an open claim when the absence is ended early', async t => {
  const { approver, deputy, submitClaim } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const claim = await submitClaim();

  await approver.post(`/users/${approver.id}/end-absence`).expect(200);

  assert.equal((await getRecord(approver, '/expenses', claim)).approverId, approver.id);
});

test('names both users in the history of a claim that the substitute approved', async t => {
  const { approver, deputy, submitClaim } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);

  const { history } = await runClaimCommand(deputy, await submitClaim(), 'approve');

  const { userId, onBehalfOfId } = history.at(-1);
  assert.deepEqual([userId, onBehalfOfId], [deputy.id, approver.id]);
});

test('moves nothing for an absence that passed during downtime', async t => {
  const { server, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  const process = await startApproval();
  await setAbsence(approver, deputy, { startDate: '2027-01-13' });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.deepEqual((await getStep(process)).reassignments, []);
});

test('does not return a step that the substitute has reassigned', async t => {
  const { server, admin, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();
  await runStepCommand(deputy, process, 'reassign', { assigneeId: admin.id });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.equal((await getStep(process)).assigneeId, admin.id);
});

test('never makes the substitute the approver of their own claim', async t => {
  const { server, orgId, admin, approver, submitClaim } = await createAbsenceFixture(t);
  const report = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  await setAbsence(approver, report);

  const claim = await submitClaim(report);

  assert.equal(claim.approverId, admin.id);
});

test('does not loop between two users who name each other', async t => {
  const { server, admin, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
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
  const { admin, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await deactivateUser(admin, deputy, admin);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [admin.id, approver.id]);
});

test('gives the work of an absent user who is deactivated to their successor', async t => {
  const { admin, approver, deputy, startApproval, getStep } = await createAbsenceFixture(t);
  await setAbsence(approver, deputy);
  const process = await startApproval();

  await deactivateUser(admin, approver, admin);

  const { assigneeId, absentUserId } = await getStep(process);
  assert.deepEqual([assigneeId, absentUserId], [admin.id, null]);
});

test('lets an admin set another user’s absence', async t => {
  const { admin, approver, deputy } = await createAbsenceFixture(t);

  const response = await postAbsence(admin, approver, deputy);

  assert.equal(response.body.absence.substituteId, deputy.id);
});

test('forbids a manager to set or end a report’s absence', async t => {
  const { approver, employee, deputy } = await createAbsenceFixture(t);

  assertProblem(await postAbsence(approver, employee, deputy), 403, 'forbidden');
  assertProblem(await approver.post(`/users/${employee.id}/end-absence`), 403, 'forbidden');
});

test('rejects a user as their own substitute', async t => {
  const { approver } = await createAbsenceFixture(t);

  const response = await postAbsence(approver, approver, approver);

  assertFieldError(response, 'substituteId', 'substitute_is_self');
});
