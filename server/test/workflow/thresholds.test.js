import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addUser, createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { createRegisteredDocument } from '../support/documents.js';
import { listKinds, runDueWorkAt } from '../support/notifications.js';
import { getRecord } from '../support/records.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  MANAGER_APPROVAL,
  postTemplate,
  runStepCommand,
  startProcess,
} from '../support/workflow.js';

const BOARD_APPROVAL = { ...ADMIN_APPROVAL, minAmount: '20000' };
const STEPS = [MANAGER_APPROVAL, BOARD_APPROVAL];
const SMALL_INVOICE = { amountGross: '100.00', currency: 'PLN' };

async function startInvoiceProcess({ admin, employee }, documentFields, steps = STEPS) {
  const template = await createTemplate(admin, { steps });
  const document = await createRegisteredDocument(employee, documentFields);
  return { template, document, process: await startProcess(employee, { template, document }) };
}

for (const [amountGross, currency, expectedStatus] of [
  ['19999.99', 'PLN', 'skipped'],
  ['20000.00', 'PLN', 'waiting'],
  ['0.00', 'PLN', 'skipped'],
  ['-19999.99', 'PLN', 'skipped'],
  ['-20000.00', 'PLN', 'waiting'],
  ['100.00', 'EUR', 'waiting'],
  [null, null, 'waiting'],
]) {
  test(`leaves a step from 20000 ${expectedStatus} for amountGross=${amountGross} currency=${currency}`, async t => {
    const { process } = await startInvoiceProcess(await createTeam(t), { amountGross, currency });

    assert.equal(process.steps[1].status, expectedStatus);
  });
}

test('skips no step of a process without a target', async t => {
  const { admin, employee } = await createTeam(t);
  const template = await createTemplate(admin, { steps: STEPS });

  assert.equal((await startProcess(employee, { template })).steps[1].status, 'waiting');
});

test("compares an opportunity's value", async t => {
  const { admin, employee } = await createTeam(t);
  const template = await createTemplate(admin, { steps: STEPS });
  const { id } = await createOpportunity(employee, { value: '500.00' });

  const process = await startProcess(employee, {
    template,
    targetType: 'opportunity',
    targetId: id,
  });

  assert.equal(process.steps[1].isBelowThreshold, true);
});

test('activates the step after a skipped one', async t => {
  const team = await createTeam(t);
  const { process } = await startInvoiceProcess(team, SMALL_INVOICE, [
    ...STEPS,
    buildTaskStep(team.colleague),
  ]);

  const { steps } = await runStepCommand(team.approver, process, 'approve');

  assert.deepEqual(
    steps.map(step => step.status),
    ['approved', 'skipped', 'active'],
  );
});

test('approves the document when the only approval that applies is given', async t => {
  const team = await createTeam(t);
  const { document, process } = await startInvoiceProcess(team, SMALL_INVOICE);

  await runStepCommand(team.approver, process, 'approve');

  assert.equal((await getRecord(team.employee, '/documents', document)).status, 'approved');
});

test('does not approve a document whose approvals were all skipped', async t => {
  const team = await createTeam(t);
  const { document, process } = await startInvoiceProcess(team, SMALL_INVOICE, [
    buildTaskStep(team.colleague),
    BOARD_APPROVAL,
  ]);

  await runStepCommand(team.colleague, process, 'complete');

  assert.equal((await getRecord(team.employee, '/documents', document)).status, 'registered');
});

test('returns a claim to its approver when its approvals were all skipped', async t => {
  const { admin, approver, colleague, submitClaim } = await createClaimTeam(t);
  const template = await createTemplate(admin, {
    steps: [buildTaskStep(colleague), BOARD_APPROVAL],
  });
  const claim = await submitClaim();
  const process = await startProcess(approver, {
    template,
    targetType: 'expense_claim',
    targetId: claim.id,
  });

  await runStepCommand(colleague, process, 'complete');

  assert.equal((await runClaimCommand(approver, claim, 'approve')).status, 'approved');
});

test('gives the user named in a skipped step no access', async t => {
  const team = await createTeam(t);
  const director = addUser(team.server, { orgId: team.orgId, role: 'approver' });
  const step = { ...BOARD_APPROVAL, assigneeRole: null, assigneeUserId: director.id };

  const { document, process } = await startInvoiceProcess(team, SMALL_INVOICE, [
    MANAGER_APPROVAL,
    step,
  ]);

  assertProblem(await director.get(`/documents/${document.id}`), 404, 'not_found');
  assertProblem(await director.get(`/workflow/instances/${process.id}`), 404, 'not_found');
});

test('sends the user named in a skipped step no notification or reminder', async t => {
  const team = await createTeam(t);
  const { process } = await startInvoiceProcess(team, SMALL_INVOICE);

  await runStepCommand(team.approver, process, 'approve');
  await runDueWorkAt(team.server, '2027-02-01T09:00:00Z');

  assert.deepEqual(await listKinds(team.admin), []);
});

test("keeps a process's threshold after the template changes", async t => {
  const team = await createTeam(t);
  const { template, process } = await startInvoiceProcess(team, SMALL_INVOICE);
  const changes = { baseUpdatedAt: template.updatedAt, steps: [MANAGER_APPROVAL, ADMIN_APPROVAL] };

  await team.admin.patch(`/templates/${template.id}`, changes).expect(200);

  const { steps } = await getRecord(team.employee, '/workflow/instances', process);
  assert.equal(steps[1].minAmount, '20000.00');
});

test('rejects a threshold on the first step', async t => {
  const { admin } = await createTeam(t);

  const response = await postTemplate(admin, { steps: [BOARD_APPROVAL] });

  assertFieldError(response, 'steps.0.minAmount', 'threshold_on_first_step');
});

for (const [minAmount, code] of [
  ['0', 'amount_not_positive'],
  ['-5.00', 'amount_not_positive'],
  ['1e5', 'invalid_amount'],
]) {
  test(`rejects minAmount=${minAmount}`, async t => {
    const { admin } = await createTeam(t);

    const response = await postTemplate(admin, {
      steps: [MANAGER_APPROVAL, { ...ADMIN_APPROVAL, minAmount }],
    });

    assertFieldError(response, 'steps.1.minAmount', code);
  });
}
