import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteOldNotifications } from '../../src/jobs/deleteOldNotifications.js';
import { createTeam } from '../support/createTeam.js';
import { listKinds, listNotifications, runDueWorkAt } from '../support/notifications.js';
import { runJob } from '../support/runJob.js';
import { pullChangesAfter } from '../support/sync.js';
import { createTask } from '../support/tasks.js';

function runDeletionAt(server, timestamp) {
  server.clock.setNow(timestamp);
  return runJob(server, deleteOldNotifications);
}

test('keeps a notification for a year', async t => {
  const { server, approver, employee } = await createTeam(t);
  await createTask(approver, { assigneeId: employee.id });

  await runDeletionAt(server, '2028-01-12T09:00:00Z');

  assert.deepEqual(await listKinds(employee), ['task_assigned']);
});

test('turns an older notification into a tombstone', async t => {
  const { server, approver, employee } = await createTeam(t);
  await createTask(approver, { assigneeId: employee.id });
  const [{ id }] = await listNotifications(employee);

  const changes = await pullChangesAfter(employee, () =>
    runDeletionAt(server, '2028-01-14T09:00:00Z'),
  );

  assert.deepEqual(changes, [{ entity: 'notification', id, record: null }]);
});

test('does not repeat the reminder of a task that has been overdue for over a year', async t => {
  const { server, employee } = await createTeam(t);
  await createTask(employee, { dueAt: '2027-01-15T12:00:00Z' });
  await runDueWorkAt(server, '2027-01-16T09:00:00Z');
  const expectedNotifications = await listNotifications(employee);

  await runDeletionAt(server, '2028-03-01T09:00:00Z');
  await runDueWorkAt(server, '2028-03-01T09:01:00Z');

  assert.deepEqual(await listNotifications(employee), expectedNotifications);
});
