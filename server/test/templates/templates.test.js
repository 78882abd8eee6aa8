import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { listValues, patchRecord } from '../support/records.js';
import {
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  postTemplate,
  startDocumentProcess,
} from '../support/workflow.js';

test('lets an employee find a template by its name', async t => {
  const { admin, employee } = await createTeam(t);
  const { id } = await createTemplate(admin);

  assert.deepEqual(await listValues(employee, '/templates', 'id', { q: 'invoice' }), [id]);
});

test('hides a template from another organisation', async t => {
  const { server, admin } = await createTeam(t);
  const { id } = await createTemplate(admin);

  assertProblem(await addTeam(server).admin.get(`/templates/${id}`), 404, 'not_found');
});

for (const role of ['employee', 'approver']) {
  test(`does not let an ${role} write templates`, async t => {
    const team = await createTeam(t);
    const template = await createTemplate(team.admin);

    assertProblem(await postTemplate(team[role]), 403, 'forbidden');
    assertProblem(
      await patchRecord(team[role], '/templates', template, { name: 'A' }),
      403,
      'forbidden',
    );
    assertProblem(await team[role].delete(`/templates/${template.id}`), 403, 'forbidden');
  });
}

test('orders steps by their position in the request', async t => {
  const { admin } = await createTeam(t);
  const template = await createTemplate(admin);

  const { body } = await patchRecord(admin, '/templates', template, {
    steps: template.steps.toReversed(),
  });

  assert.deepEqual(
    body.steps.map(step => `${step.order} ${step.name}`),
    ['1 Board', '2 Manager'],
  );
});

test('accepts 50 steps', async t => {
  const { admin } = await createTeam(t);

  const { steps } = await createTemplate(admin, { steps: Array(50).fill(MANAGER_APPROVAL) });

  assert.equal(steps.length, 50);
});

for (const [steps, field, code] of [
  [[], 'steps', 'step_required'],
  [Array(51).fill(MANAGER_APPROVAL), 'steps', 'too_many_steps'],
  [Array(2).fill({ ...MANAGER_APPROVAL, id: randomUUID() }), 'steps', 'duplicate_id'],
  [[{ ...MANAGER_APPROVAL, name: '' }], 'steps.0.name', 'required'],
  [[{ ...MANAGER_APPROVAL, dueDays: 366 }], 'steps.0.dueDays', 'invalid_due_days'],
  [[{ ...MANAGER_APPROVAL, assigneeRole: null }], 'steps.0.assigneeRole', 'role_or_user_required'],
  [[buildTaskStep({ id: randomUUID() })], 'steps.0.assigneeUserId', 'not_found'],
]) {
  test(`rejects a template with ${code} in ${field}`, async t => {
    const { admin } = await createTeam(t);

    assertFieldError(await postTemplate(admin, { steps }), field, code);
  });
}

test('deletes an unused template', async t => {
  const { admin } = await createTeam(t);
  const { id } = await createTemplate(admin);

  await admin.delete(`/templates/${id}`).expect(204);

  assert.deepEqual(await listValues(admin, '/templates', 'id'), []);
});

test('archives a used template instead of deleting it', async t => {
  const { admin, employee } = await createTeam(t);
  const { template } = await startDocumentProcess({ admin, starter: employee });

  const response = await admin.delete(`/templates/${template.id}`).expect(200);

  assert.equal(response.body.active, false);
});
