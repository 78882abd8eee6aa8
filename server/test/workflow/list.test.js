import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { listReaderNames, listValues } from '../support/records.js';
import {
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  runStepCommand,
  startDocumentProcess,
  startProcess,
} from '../support/workflow.js';

test('shows a process without a target to its starter, its assignees and admins', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  const template = await createTemplate(admin, { steps: [buildTaskStep(colleague)] });

  const { id, steps } = await startProcess(employee, { template });

  for (const path of [`/workflow/instances/${id}`, `/steps/${steps[0].id}`]) {
    assert.deepEqual(await listReaderNames({ admin, approver, employee, colleague }, path), [
      'admin',
      'colleague',
      'employee',
    ]);
  }
});

test("pages the user's active steps", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const template = await createTemplate(admin);
  const first = await startProcess(employee, { template });
  const second = await startProcess(employee, { template });

  assert.deepEqual(await listValues(approver, '/steps', 'instanceId', { limit: 1 }), [
    second.id,
    first.id,
  ]);
});

test('leaves a waiting step out of the active ones', async t => {
  const { admin, employee } = await createTeam(t);

  await startProcess(employee, { template: await createTemplate(admin) });

  assert.deepEqual(await listValues(admin, '/steps', 'instanceId'), []);
});

test('narrows processes by each filter', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);
  const { template, document, process } = await startDocumentProcess({
    admin,
    starter: employee,
    steps: [MANAGER_APPROVAL],
  });
  await runStepCommand(approver, await startProcess(colleague, { template }), 'approve');

  for (const query of [
    { status: 'running' },
    { targetType: 'document' },
    { targetId: document.id },
    { ownerId: employee.id },
    { assigneeId: approver.id },
    { q: 'oak' },
  ]) {
    assert.deepEqual(await listValues(approver, '/workflow/instances', 'id', query), [process.id]);
  }
});
