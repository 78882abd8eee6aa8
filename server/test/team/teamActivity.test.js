import { getSnapshotLimit } from '@parafa/domain/limits';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as taskService from '../../src/modules/tasks/service.js';
import { assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { listValues } from '../support/records.js';
import { pullChanges } from '../support/sync.js';
import { completeTask, createTask } from '../support/tasks.js';
import { buildTaskStep, runStepCommand, startDocumentProcess } from '../support/workflow.js';

const FIFTEEN_DAYS_MS = 15 * 24 * 60 * 60 * 1000;

/** Fills the snapshot's recent tasks for `user` with done tasks of their own. */
function addNewerTasks(server, user) {
  const context = createUserContext(server, user);
  for (let index = 0; index < getSnapshotLimit('task'); index += 1) {
    const id = randomUUID();
    taskService.createTask(context, { id, title: 'Newer task' });
    taskService.completeTask(context, id, {});
  }
}

for (const path of ['/team/documents', '/team/processes', '/team/tasks']) {
  test(`forbids an employee to read ${path}`, async t => {
    const { employee } = await createTeam(t);

    assertProblem(await employee.get(path), 403, 'forbidden');
  });
}

test("lists direct reports' open and recently completed tasks", async t => {
  const { server, approver, employee, colleague } = await createTeam(t);
  await completeTask(employee, await createTask(employee, { title: 'Completed long ago' }));
  await createTask(employee, { title: 'Open' });
  server.clock.setNow(server.clock.now().getTime() + FIFTEEN_DAYS_MS);
  await completeTask(employee, await createTask(employee, { title: 'Completed today' }));
  await createTask(approver, { title: 'Outside the team', assigneeId: colleague.id });

  assert.deepEqual(await listValues(approver, '/team/tasks', 'title'), ['Completed today', 'Open']);
});

test('lists the processes with an active or recently finished step of a direct report', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const options = { admin, starter: employee, steps: [buildTaskStep(employee)] };
  const running = (await startDocumentProcess(options)).process;
  const finished = (await startDocumentProcess(options)).process;
  await runStepCommand(employee, finished, 'complete');

  assert.deepEqual(await listValues(approver, '/team/processes', 'id'), [finished.id, running.id]);
});

test("omits a direct report's step in a process that the manager may not read", async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  await startDocumentProcess({ admin, starter: colleague, steps: [buildTaskStep(employee)] });

  assert.deepEqual(await listValues(approver, '/team/processes', 'id'), []);
});

test("lists direct reports' registered documents without their drafts", async t => {
  const { approver, employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await createDraft(employee);

  assert.deepEqual(await listValues(approver, '/team/documents', 'id'), [document.id]);
});

test('omits a document that a direct report inherited from a deactivated user', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  await createRegisteredDocument(colleague);
  await admin.post(`/users/${colleague.id}/deactivate`, { successorId: employee.id });

  assert.deepEqual(await listValues(approver, '/team/documents', 'id'), []);
});

test('includes own, delegated and team tasks in the snapshot however many are newer', async t => {
  const { server, approver, employee, colleague } = await createTeam(t);
  const tasks = [
    await createTask(colleague, { assigneeId: approver.id }),
    await createTask(approver, { assigneeId: colleague.id }),
    await createTask(employee),
  ];
  addNewerTasks(server, approver);

  const ids = (await pullChanges(approver)).changes.map(change => change.id);

  assert.deepEqual(
    tasks.filter(task => !ids.includes(task.id)),
    [],
  );
});
