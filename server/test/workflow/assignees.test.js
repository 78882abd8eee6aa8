import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, addUser, createTeam } from '../support/createTeam.js';
import { listReaderNames } from '../support/records.js';
import { updateUser } from '../support/users.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  MANAGER_APPROVAL,
  postStepCommand,
  runStepCommand,
  startDocumentProcess,
} from '../support/workflow.js';

test('resolves the assignee again when a step activates', async t => {
  const { server, orgId, admin, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({
    admin,
    starter: employee,
    steps: [ADMIN_APPROVAL, MANAGER_APPROVAL],
  });
  const newManager = addUser(server, { orgId, role: 'approver' });
  await updateUser(admin, employee, { managerId: newManager.id });

  const { steps } = await runStepCommand(admin, process, 'approve');

  assert.equal(steps[1].assigneeId, newManager.id);
});

test("routes an admin's own approval to a second admin", async t => {
  const { server, orgId, admin } = await createTeam(t);
  const secondAdmin = addUser(server, { orgId, role: 'admin' });

  const { process } = await startDocumentProcess({
    admin,
    starter: admin,
    steps: [ADMIN_APPROVAL],
  });

  assert.equal(process.steps[0].assigneeId, secondAdmin.id);
});

test('shows the document to everyone who has held a step', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  const { process, document } = await startDocumentProcess({
    admin,
    starter: admin,
    steps: [buildTaskStep(colleague)],
  });

  await runStepCommand(colleague, process, 'reassign', { assigneeId: employee.id });

  assert.deepEqual(
    await listReaderNames({ approver, colleague, employee }, `/documents/${document.id}`),
    ['colleague', 'employee'],
  );
});

test('records a reassignment in the history', async t => {
  const { server, admin, approver, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  const { steps } = await runStepCommand(approver, process, 'reassign', {
    assigneeId: admin.id,
    comment: 'On leave',
  });

  assert.deepEqual(steps[0].reassignments, [
    {
      fromUserId: approver.id,
      toUserId: admin.id,
      byUserId: approver.id,
      comment: 'On leave',
      at: server.clock.now().toISOString(),
    },
  ]);
});

for (const [memberName, code] of [
  ['employee', 'own_approval'],
  ['colleague', 'approver_required'],
  ['approver', 'already_assigned'],
]) {
  test(`refuses to reassign an approval to the ${memberName}`, async t => {
    const team = await createTeam(t);
    const { process } = await startDocumentProcess({ admin: team.admin, starter: team.employee });

    const response = await postStepCommand(team.admin, process, 'reassign', {
      assigneeId: team[memberName].id,
    });

    assertFieldError(response, 'assigneeId', code);
  });
}

test("refuses to reassign to another organisation's user", async t => {
  const { server, admin, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  const response = await postStepCommand(admin, process, 'reassign', {
    assigneeId: addTeam(server).admin.id,
  });

  assertFieldError(response, 'assigneeId', 'not_found');
});

test('does not let the starter reassign a step', async t => {
  const { admin, employee } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });

  assertProblem(
    await postStepCommand(employee, process, 'reassign', { assigneeId: admin.id }),
    403,
    'forbidden',
  );
});
