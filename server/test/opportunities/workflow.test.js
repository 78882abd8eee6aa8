import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { createCompany, getRecord, patchRecord } from '../support/records.js';
import {
  createTemplate,
  MANAGER_APPROVAL,
  postCancellation,
  postProcess,
  runStepCommand,
  startProcess,
} from '../support/workflow.js';

async function createOpportunityInWorkflow(t) {
  const team = await createTeam(t);
  const { id } = await createOpportunity(team.employee, { stage: 'proposal' });
  const template = await createTemplate(team.admin, { steps: [MANAGER_APPROVAL] });
  const start = { template, targetType: 'opportunity', targetId: id };
  const process = await startProcess(team.employee, start);
  const getOpportunity = () => getRecord(team.employee, '/opportunities', { id });
  const patchOpportunity = async fields =>
    patchRecord(team.employee, '/opportunities', await getOpportunity(), fields);
  return { ...team, start, process, getOpportunity, patchOpportunity };
}

for (const [decision, expected] of [
  ['approve', 'approved'],
  ['reject', 'rejected'],
]) {
  test(`marks the opportunity as ${expected}`, async t => {
    const { approver, process, getOpportunity } = await createOpportunityInWorkflow(t);

    await runStepCommand(approver, process, decision, { comment: 'Checked' });

    assert.equal((await getOpportunity()).approvalStatus, expected);
  });

  test(`keeps the stage of an opportunity that is ${expected}`, async t => {
    const { approver, process, getOpportunity } = await createOpportunityInWorkflow(t);

    await runStepCommand(approver, process, decision, { comment: 'Checked' });

    assert.equal((await getOpportunity()).stage, 'proposal');
  });
}

for (const [field, getValue] of [
  ['value', () => '1.00'],
  ['currency', () => 'EUR'],
  ['companyId', async client => (await createCompany(client)).id],
]) {
  test(`locks ${field} during a process`, async t => {
    const { employee, patchOpportunity } = await createOpportunityInWorkflow(t);

    const response = await patchOpportunity({ [field]: await getValue(employee) });

    assertProblem(response, 409, 'opportunity_in_workflow');
  });
}

for (const [fields, expected] of [
  [{ value: '1.00' }, null],
  [{ stage: 'won' }, 'approved'],
]) {
  test(`has approvalStatus=${expected} after the change ${JSON.stringify(fields)}`, async t => {
    const { approver, process, patchOpportunity } = await createOpportunityInWorkflow(t);
    await runStepCommand(approver, process, 'approve');

    assert.equal((await patchOpportunity(fields)).body.approvalStatus, expected);
  });
}

test('restores the earlier approval when a process is cancelled', async t => {
  const { employee, approver, start, process, getOpportunity } =
    await createOpportunityInWorkflow(t);
  await runStepCommand(approver, process, 'approve');
  const secondProcess = await startProcess(employee, start);

  await postCancellation(employee, secondProcess).expect(200);

  assert.equal((await getOpportunity()).approvalStatus, 'approved');
});

test('refuses a second running process', async t => {
  const { employee, start } = await createOpportunityInWorkflow(t);

  assertProblem(await postProcess(employee, start), 409, 'opportunity_in_workflow');
});

test('refuses a process from a user who may not change the opportunity', async t => {
  const { colleague, start } = await createOpportunityInWorkflow(t);

  assertProblem(await postProcess(colleague, start), 403, 'forbidden');
});

test('refuses to delete an opportunity that has had a process', async t => {
  const { employee, approver, process } = await createOpportunityInWorkflow(t);
  await runStepCommand(approver, process, 'approve');

  assertProblem(
    await employee.delete(`/opportunities/${process.targetId}`),
    409,
    'opportunity_in_use',
  );
});
