import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument, postSharing } from '../support/documents.js';
import { listKinds, listNotifications } from '../support/notifications.js';
import { createComment, patchRecord, postComment } from '../support/records.js';
import { completeTask, createTask } from '../support/tasks.js';
import {
  buildTaskStep,
  MANAGER_APPROVAL,
  runStepCommand,
  startDocumentProcess,
} from '../support/workflow.js';

test('names the actor and the record of an assigned task', async t => {
  const { approver, employee } = await createTeam(t);
  const task = await createTask(approver, { assigneeId: employee.id });

  const [{ kind, actorId, targetId, targetTitle }] = await listNotifications(employee);

  assert.deepEqual(
    [kind, actorId, targetId, targetTitle],
    ['task_assigned', approver.id, task.id, task.title],
  );
});

test('never notifies users of their own action', async t => {
  const { employee } = await createTeam(t);
  await createTask(employee);
  const document = await createRegisteredDocument(employee, { addresseeId: employee.id });
  await createComment(employee, document, { mentionedUserIds: [employee.id] });

  assert.deepEqual(await listKinds(employee), []);
});

test('notifies an assignee only when their step becomes active', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  const steps = [MANAGER_APPROVAL, buildTaskStep(colleague)];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });
  assert.deepEqual(await listKinds(colleague), []);

  await runStepCommand(approver, process, 'approve');

  assert.deepEqual(await listKinds(colleague), ['step_assigned']);
});

test('notifies the new assignee of a reassigned approval', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  await runStepCommand(approver, process, 'reassign', { assigneeId: admin.id });

  assert.deepEqual(await listKinds(admin), ['approval_assigned']);
});

for (const [command, kind] of [
  ['approve', 'process_approved'],
  ['reject', 'process_rejected'],
]) {
  test(`gives the starter ${kind} after the last decision`, async t => {
    const { admin, approver, employee } = await createTeam(t);
    const steps = [MANAGER_APPROVAL];
    const { process } = await startDocumentProcess({ admin, starter: employee, steps });

    await runStepCommand(approver, process, command, { comment: 'Checked' });

    assert.deepEqual(await listKinds(employee), [kind]);
  });
}

test('notifies the claimant of the approval', async t => {
  const { employee, approveClaim } = await createClaimTeam(t);

  await approveClaim();

  assert.deepEqual(await listKinds(employee), ['claim_approved']);
});

test('notifies the claimant of the payment', async t => {
  const { admin, employee, approveClaim } = await createClaimTeam(t);

  await runClaimCommand(admin, await approveClaim(), 'mark-paid');

  assert.equal((await listKinds(employee)).at(-1), 'claim_paid');
});

test('notifies the approver once of a claim that was withdrawn and submitted again', async t => {
  const { approver, employee, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();

  await runClaimCommand(employee, claim, 'withdraw');
  await runClaimCommand(employee, claim, 'submit');

  assert.deepEqual(await listKinds(approver), ['claim_assigned']);
});

test('notifies the addressee of a draft only when it is registered', async t => {
  const { employee, colleague } = await createTeam(t);
  const draft = await createDraft(employee, { addresseeId: colleague.id });
  assert.deepEqual(await listKinds(colleague), []);

  await employee.post(`/documents/${draft.id}/register`).expect(200);

  assert.deepEqual(await listKinds(colleague), ['document_addressed']);
});

test('notifies of a shared document once, also when it is shared further', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  await postSharing(employee, document, { sharedWithUserIds: [colleague.id] });
  await postSharing(employee, document, { sharedWithUserIds: [colleague.id, admin.id] });

  assert.deepEqual(await listKinds(colleague), ['document_shared']);
});

test('notifies the owner of a comment', async t => {
  const { approver, employee } = await createTeam(t);

  await createComment(approver, await createRegisteredDocument(employee));

  assert.deepEqual(await listKinds(employee), ['comment']);
});

test('gives a mentioned owner only the mention', async t => {
  const { approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  await createComment(approver, document, { mentionedUserIds: [employee.id] });

  assert.deepEqual(await listKinds(employee), ['mention']);
});

test('notifies only the newly mentioned user of an edited comment', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  const comment = await createComment(employee, document, { mentionedUserIds: [approver.id] });

  const mentionedUserIds = [approver.id, admin.id];
  await patchRecord(employee, '/comments', comment, { body: 'Again', mentionedUserIds });

  assert.deepEqual([await listKinds(approver), await listKinds(admin)], [['mention'], ['mention']]);
});

test('rejects a mention of a user from another organisation', async t => {
  const { server, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  const mentionedUserIds = [addTeam(server).admin.id];

  const response = await postComment(employee, document, { mentionedUserIds });

  assertFieldError(response, 'mentionedUserIds', 'not_found');
});

test('notifies the creator of a task that its assignee completes', async t => {
  const { approver, employee } = await createTeam(t);

  await completeTask(employee, await createTask(approver, { assigneeId: employee.id }));

  assert.deepEqual(await listKinds(approver), ['task_completed']);
});

test("marks a request read when an admin decides the step in the assignee's place", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  await runStepCommand(admin, process, 'approve');

  assert.deepEqual(await listKinds(approver, { isUnread: false }), ['approval_assigned']);
});

test("marks a request read when an admin decides the claim in the approver's place", async t => {
  const team = await createClaimTeam(t);

  await runClaimCommand(team.admin, await team.submitClaim(), 'approve');

  assert.deepEqual(await listKinds(team.approver, { isUnread: false }), ['claim_assigned']);
});

test("marks an assignment read when the task's creator completes it", async t => {
  const { approver, employee } = await createTeam(t);

  await completeTask(approver, await createTask(approver, { assigneeId: employee.id }));

  assert.deepEqual(await listKinds(employee, { isUnread: false }), ['task_assigned']);
});
