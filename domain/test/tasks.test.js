import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTask, isTaskOverdue, markTaskDone, validateTask } from '../src/tasks.js';

const ACTOR = { userId: 'creator', now: '2027-01-11T09:00:00.000Z' };

function createTask(fields) {
  return buildTask({ id: 'task', title: 'Send the sample', ...fields }, ACTOR);
}

test('assigns a task to its creator by default', () => {
  assert.equal(createTask().assigneeId, 'creator');
});

test('ignores a status in the input', () => {
  assert.equal(createTask({ status: 'done' }).status, 'open');
});

test('requires a title that is not only spaces', () => {
  assert.deepEqual(validateTask(createTask({ title: '  ' })), [
    { field: 'title', code: 'required' },
  ]);
});

test('requires relatedType with relatedId', () => {
  assert.deepEqual(validateTask(createTask({ relatedId: 'record' })), [
    { field: 'relatedType', code: 'required' },
  ]);
});

test('keeps the first completion when a task is completed twice', () => {
  const task = markTaskDone(createTask(), ACTOR);

  assert.equal(markTaskDone(task, { userId: 'other', now: '2027-01-12T09:00:00.000Z' }), task);
});

test('treats only an open task past dueAt as overdue', () => {
  const lateTask = createTask({ dueAt: '2027-01-11T08:59:59.000Z' });
  const tasks = [
    lateTask,
    markTaskDone(lateTask, ACTOR),
    createTask({ dueAt: ACTOR.now }),
    createTask(),
  ];

  assert.deepEqual(
    tasks.map(task => isTaskOverdue(task, ACTOR.now)),
    [true, false, false, false],
  );
});
