import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { createComment, createCompany, listValues, patchRecord } from '../support/records.js';
import { completeTask, createTask, postTask } from '../support/tasks.js';

test('stores dueAt in UTC', async t => {
  const { employee } = await createTeam(t);

  const task = await createTask(employee, { dueAt: '2027-03-28T03:00:00+02:00' });

  assert.equal(task.dueAt, '2027-03-28T01:00:00.000Z');
});

test('rejects a blank title', async t => {
  const { employee } = await createTeam(t);

  assertFieldError(await postTask(employee, { title: ' ' }), 'title', 'required');
});

test('rejects an assignee from another organisation', async t => {
  const { server, employee } = await createTeam(t);

  const response = await postTask(employee, { assigneeId: addTeam(server).employee.id });

  assertFieldError(response, 'assigneeId', 'not_found');
});

test('rejects a related record that the creator may not read', async t => {
  const { employee, colleague } = await createTeam(t);
  const draft = await createDraft(colleague);

  const response = await postTask(employee, { relatedType: 'document', relatedId: draft.id });

  assertFieldError(response, 'relatedId', 'not_found');
});

test('keeps a task editable after its related record is deleted', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  const task = await createTask(employee, { relatedType: 'document', relatedId: draft.id });
  await employee.delete(`/documents/${draft.id}`).expect(204);

  const response = await patchRecord(employee, '/tasks', task, { priority: 'high' });

  assert.equal(response.body.priority, 'high');
});

test("rejects an edit that is based on a version before another user's write", async t => {
  const { employee, colleague } = await createTeam(t);
  const task = await createTask(employee, { assigneeId: colleague.id });
  await completeTask(colleague, task);

  assertProblem(await patchRecord(employee, '/tasks', task, { title: 'Call' }), 409, 'conflict');
});

test('records who completed a task', async t => {
  const { employee, colleague } = await createTeam(t);
  const task = await createTask(employee, { assigneeId: colleague.id });

  const { status, completedBy } = await completeTask(colleague, task);

  assert.deepEqual({ status, completedBy }, { status: 'done', completedBy: colleague.id });
});

test('accepts a second completion without a conflict or an effect', async t => {
  const { employee, colleague } = await createTeam(t);
  const task = await createTask(employee, { assigneeId: colleague.id });
  const doneTask = await completeTask(colleague, task);

  const response = await employee.post(`/tasks/${task.id}/complete`, {
    baseUpdatedAt: task.updatedAt,
  });

  assert.deepEqual(response.body, doneTask);
});

test('clears the completion of a reopened task', async t => {
  const { employee } = await createTeam(t);
  const task = await completeTask(employee, await createTask(employee));

  const { status, completedAt } = (await employee.post(`/tasks/${task.id}/reopen`)).body;

  assert.deepEqual({ status, completedAt }, { status: 'open', completedAt: null });
});

test('deletes a task with its comments', async t => {
  const { employee } = await createTeam(t);
  const task = await createTask(employee);
  await createComment(employee, task, { targetType: 'task' });

  await employee.delete(`/tasks/${task.id}`).expect(204);

  assert.deepEqual(await listValues(employee, '/tasks', 'id'), []);
  assert.deepEqual(await listValues(employee, '/comments', 'id'), []);
});

test('filters tasks by their related record', async t => {
  const { employee } = await createTeam(t);
  const relation = { relatedType: 'company', relatedId: (await createCompany(employee)).id };
  const task = await createTask(employee, relation);
  await createTask(employee);

  assert.deepEqual(await listValues(employee, '/tasks', 'id', relation), [task.id]);
});

test('archives a company with a related task instead of deleting it', async t => {
  const { employee } = await createTeam(t);
  const company = await createCompany(employee);
  await createTask(employee, { relatedType: 'company', relatedId: company.id });

  const response = await employee.delete(`/companies/${company.id}`).expect(200);

  assert.equal(response.body.active, false);
});

test('finds a task by a word without its diacritics', async t => {
  const { employee } = await createTeam(t);
  const task = await createTask(employee, { title: 'Dostawa: Łódź' });
  await createTask(employee);

  assert.deepEqual(await listValues(employee, '/tasks', 'id', { q: 'lodz' }), [task.id]);
});
