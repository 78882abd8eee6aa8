import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createTask as createTaskDirectly } from '../../src/modules/tasks/service.js';
import { createClaimTeam } from '../support/claims.js';
import { createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { createRegisteredDocument } from '../support/documents.js';
import { listKinds, runDueWorkAt } from '../support/notifications.js';
import { listValues, patchRecord } from '../support/records.js';
import { completeTask, createTask } from '../support/tasks.js';
import { startDocumentProcess } from '../support/workflow.js';

const DUE_AT = '2027-01-15T12:00:00.000Z';

test('reminds of a step once when it is due soon and once when it is overdue', async t => {
  const { server, admin, approver, employee } = await createTeam(t);
  await startDocumentProcess({ admin, starter: employee });

  for (const time of ['12T10', '13T10', '13T11', '14T10', '15T10']) {
    await runDueWorkAt(server, `2027-01-${time}:00:00Z`);
  }

  assert.deepEqual(await listKinds(approver), [
    'approval_assigned',
    'step_due_soon',
    'step_overdue',
  ]);
});

test('raises only the overdue reminder after downtime', async t => {
  const { server, employee } = await createTeam(t);
  await createTask(employee, { dueAt: DUE_AT });

  await runDueWorkAt(server, '2027-02-01T09:00:00Z');

  assert.deepEqual(await listKinds(employee), ['task_overdue']);
});

test('gives no reminder straight after a task with a short deadline is created', async t => {
  const { server, employee } = await createTeam(t);
  await createTask(employee, { dueAt: '2027-01-12T15:00:00Z' });

  await runDueWorkAt(server, '2027-01-12T09:01:00Z');

  assert.deepEqual(await listKinds(employee), []);
});

test('gives no reminder of a completed task', async t => {
  const { server, employee } = await createTeam(t);
  await completeTask(employee, await createTask(employee, { dueAt: DUE_AT }));

  await runDueWorkAt(server, '2027-01-16T09:00:00Z');

  assert.deepEqual(await listKinds(employee), []);
});

test('reminds again of a task whose due time was moved', async t => {
  const { server, employee } = await createTeam(t);
  const task = await createTask(employee, { dueAt: DUE_AT });
  await runDueWorkAt(server, '2027-01-15T09:00:00Z');

  await patchRecord(employee, '/tasks', task, { dueAt: '2027-01-20T12:00:00Z' }).expect(200);
  await runDueWorkAt(server, '2027-01-20T09:00:00Z');

  assert.deepEqual(await listKinds(employee), ['task_due_soon', 'task_due_soon']);
});

test('reminds the approver of a claim after four days and after five', async t => {
  const { server, approver, submitClaim } = await createClaimTeam(t);
  await submitClaim();

  for (const day of [15, 16, 17]) await runDueWorkAt(server, `2027-01-${day}T10:00:00Z`);

  assert.deepEqual(await listKinds(approver), [
    'claim_assigned',
    'claim_due_soon',
    'claim_overdue',
  ]);
});

for (const [type, dueDate] of [
  ['invoice', '2027-01-17'],
  ['contract', '2027-02-13'],
]) {
  test(`reminds the owner of the ${type} due on ${dueDate} from local midnight on 14 January`, async t => {
    const { server, employee } = await createTeam(t);
    await createRegisteredDocument(employee, { type, dueDate });
    await runDueWorkAt(server, '2027-01-13T22:59:00Z');
    assert.deepEqual(await listKinds(employee), []);

    await runDueWorkAt(server, '2027-01-13T23:00:00Z');

    assert.deepEqual(await listKinds(employee), [`${type}_due_soon`]);
  });
}

test('gives no reminder of an invoice that is paid', async t => {
  const { server, admin, employee } = await createTeam(t);
  const fields = { type: 'invoice', dueDate: '2027-01-17' };
  const invoice = await createRegisteredDocument(employee, fields);
  await admin.post(`/documents/${invoice.id}/mark-paid`).expect(200);

  await runDueWorkAt(server, '2027-01-15T09:00:00Z');

  assert.deepEqual(await listKinds(employee), []);
});

test('raises more reminders than one batch holds in one run', async t => {
  const { server, employee } = await createTeam(t);
  const context = createUserContext(server, employee);
  for (let index = 0; index < 250; index += 1) {
    createTaskDirectly(context, { id: randomUUID(), title: 'Count', dueAt: DUE_AT });
  }

  await runDueWorkAt(server, '2027-01-16T09:00:00Z');

  assert.equal((await listValues(employee, '/notifications', 'id', { limit: 200 })).length, 250);
});
