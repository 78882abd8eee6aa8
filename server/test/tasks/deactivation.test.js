import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { getRecord } from '../support/records.js';
import { completeTask, createTask, postTask } from '../support/tasks.js';
import { deactivateUser } from '../support/users.js';

test("assigns a deactivated user's open task to the successor", async t => {
  const team = await createTeam(t);
  const task = await createTask(team.approver, { assigneeId: team.employee.id });

  await deactivateUser(team.admin, team.employee, team.colleague);

  assert.equal((await getRecord(team.colleague, '/tasks', task)).assigneeId, team.colleague.id);
});

test('makes the successor the creator of an open task that a deactivated user delegated', async t => {
  const team = await createTeam(t);
  const task = await createTask(team.employee, { assigneeId: team.approver.id });

  await deactivateUser(team.admin, team.employee, team.colleague);

  assert.equal((await getRecord(team.colleague, '/tasks', task)).creatorId, team.colleague.id);
});

test('leaves a done task with the deactivated user', async t => {
  const team = await createTeam(t);
  const task = await completeTask(team.employee, await createTask(team.employee));

  await deactivateUser(team.admin, team.employee, team.colleague);

  assert.equal((await getRecord(team.admin, '/tasks', task)).assigneeId, team.employee.id);
});

test("assigns a deactivated user's task to whoever reopens it", async t => {
  const team = await createTeam(t);
  const task = await completeTask(team.employee, await createTask(team.employee));
  await deactivateUser(team.admin, team.employee, team.colleague);

  const response = await team.admin.post(`/tasks/${task.id}/reopen`);

  assert.equal(response.body.assigneeId, team.admin.id);
});

test('rejects a deactivated assignee', async t => {
  const team = await createTeam(t);
  await deactivateUser(team.admin, team.employee, team.colleague);

  const response = await postTask(team.admin, { assigneeId: team.employee.id });

  assertFieldError(response, 'assigneeId', 'not_found');
});
