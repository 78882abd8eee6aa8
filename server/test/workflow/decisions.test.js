import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { addVersion, postVersion } from '../support/files.js';
import { getRecord, patchRecord } from '../support/records.js';
import {
  ADMIN_APPROVAL,
  MANAGER_APPROVAL,
  postStepCommand,
  runStepCommand,
  startDocumentProcess,
  startProcess,
} from '../support/workflow.js';

async function createApproval(t, steps) {
  const team = await createTeam(t);
  return {
    ...team,
    ...(await startDocumentProcess({ admin: team.admin, starter: team.employee, steps })),
  };
}

async function getStatus(client, document) {
  return (await getRecord(client, '/documents', document)).status;
}

test('activates step 2 after an approval', async t => {
  const { approver, process } = await createApproval(t);

  const { steps, currentStep } = await runStepCommand(approver, process, 'approve');

  assert.deepEqual([currentStep, ...steps.map(step => step.status)], [2, 'approved', 'active']);
});

test('keeps the document in the workflow while a step remains', async t => {
  const { approver, process, document } = await createApproval(t);

  await runStepCommand(approver, process, 'approve');

  assert.equal(await getStatus(approver, document), 'in_workflow');
});

test("counts a step's due time from its activation", async t => {
  const { server, approver, process } = await createApproval(t);
  server.clock.setNow('2027-01-20T12:00:00Z');

  const { steps } = await runStepCommand(approver, process, 'approve');

  assert.equal(steps[1].dueAt, '2027-01-23T12:00:00.000Z');
});

test('approves the document with the last step', async t => {
  const { approver, process, document } = await createApproval(t, [MANAGER_APPROVAL]);

  const { status } = await runStepCommand(approver, process, 'approve');

  assert.deepEqual([status, await getStatus(approver, document)], ['completed', 'approved']);
});

test('returns the document to its earlier status after a process without an approval', async t => {
  const { admin, process, document } = await createApproval(t, [
    { ...ADMIN_APPROVAL, kind: 'task' },
  ]);

  await runStepCommand(admin, process, 'complete');

  assert.equal(await getStatus(admin, document), 'registered');
});

test('blocks a rejection without a comment', async t => {
  const { approver, process } = await createApproval(t);

  assertFieldError(
    await postStepCommand(approver, process, 'reject', { comment: ' ' }),
    'comment',
    'reject_comment_required',
  );
});

test('rejects the document with its process', async t => {
  const { approver, process, document } = await createApproval(t);

  const { status } = await runStepCommand(approver, process, 'reject', { comment: 'Wrong sum' });

  assert.deepEqual([status, await getStatus(approver, document)], ['rejected', 'rejected']);
});

test('skips the steps after a rejection', async t => {
  const { approver, process } = await createApproval(t);

  const { steps } = await runStepCommand(approver, process, 'reject', { comment: 'Wrong sum' });

  assert.equal(steps[1].status, 'skipped');
});

test('starts again on a rejected document', async t => {
  const { approver, employee, process, template, document } = await createApproval(t);
  await runStepCommand(approver, process, 'reject', { comment: 'Wrong sum' });

  assert.equal((await startProcess(employee, { template, document })).status, 'running');
});

for (const [description, changeDocument, expectedStatus] of [
  [
    'an edit',
    (client, document) => patchRecord(client, '/documents', document, { title: 'Pine' }),
    'registered',
  ],
  ['a new version', postVersion, 'registered'],
  [
    'an edit without a change',
    (client, document) => patchRecord(client, '/documents', document, { title: document.title }),
    'approved',
  ],
]) {
  test(`leaves an approved document ${expectedStatus} after ${description}`, async t => {
    const { approver, employee, process, document } = await createApproval(t, [MANAGER_APPROVAL]);
    await runStepCommand(approver, process, 'approve');

    const { body } = await changeDocument(
      employee,
      await getRecord(employee, '/documents', document),
    );

    assert.equal(body.status, expectedStatus);
  });
}

for (const [memberName, status, code] of [
  ['employee', 403, 'forbidden'],
  ['colleague', 404, 'not_found'],
]) {
  test(`responds ${status} to an approval by the ${memberName}`, async t => {
    const approval = await createApproval(t);

    assertProblem(
      await postStepCommand(approval[memberName], approval.process, 'approve'),
      status,
      code,
    );
  });
}

test('records an admin who decides for the assignee', async t => {
  const { admin, approver, process } = await createApproval(t);

  const [step] = (await runStepCommand(admin, process, 'approve')).steps;

  assert.deepEqual([step.assigneeId, step.finishedBy], [approver.id, admin.id]);
});

test('does not let an admin approve their own request', async t => {
  const { admin } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: admin });

  assertProblem(await postStepCommand(admin, process, 'approve'), 403, 'forbidden');
});

test('refuses to decide a waiting step', async t => {
  const { admin, process } = await createApproval(t);

  assertProblem(await admin.post(`/steps/${process.steps[1].id}/approve`), 409, 'step_not_active');
});

test('refuses to complete an approval step', async t => {
  const { approver, process } = await createApproval(t);

  assertProblem(await postStepCommand(approver, process, 'complete'), 422, 'wrong_step_kind');
});

test('refuses an approval of a document that changed since the approver read it', async t => {
  const { approver, employee, process, document } = await createApproval(t);
  const { updatedAt } = await getRecord(approver, '/documents', document);
  await addVersion(employee, document);

  assertProblem(
    await postStepCommand(approver, process, 'approve', { targetBaseUpdatedAt: updatedAt }),
    409,
    'conflict',
  );
});
