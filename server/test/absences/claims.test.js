import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AFTER_ABSENCE, createAbsenceFixture, setAbsence } from '../support/absences.js';
import { addUser } from '../support/createTeam.js';
import { listKinds, runDueWorkAt } from '../support/notifications.js';
import { getRecord } from '../support/records.js';
import { updateUser } from '../support/users.js';
import {
  buildTaskStep,
  createTemplate,
  runStepCommand,
  startProcess,
} from '../support/workflow.js';

test('does not return a claim to an approver who became an employee while absent', async t => {
  const { server, orgId, admin, deputy, submitClaim } = await createAbsenceFixture(t);
  const manager = addUser(server, { orgId, role: 'approver' });
  const claimant = addUser(server, { orgId, role: 'employee', managerId: manager.id });
  const claim = await submitClaim(claimant);
  await setAbsence(manager, deputy);
  await updateUser(admin, claimant, { managerId: null });
  await updateUser(admin, manager, { role: 'employee' });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, admin.id);
});

test('does not return an admin’s own claim to them once there is another admin', async t => {
  const { server, admin, approver, deputy, submitClaim } = await createAbsenceFixture(t);
  const claim = await submitClaim(admin);
  await setAbsence(admin, deputy);
  await updateUser(admin, approver, { role: 'admin' });

  await runDueWorkAt(server, AFTER_ABSENCE);

  assert.equal((await getRecord(admin, '/expenses', claim)).approverId, approver.id);
});

test('notifies the substitute of a claim whose process ends without an outcome', async t => {
  const { admin, approver, colleague, deputy, submitClaim } = await createAbsenceFixture(t);
  const template = await createTemplate(admin, { steps: [buildTaskStep(colleague)] });
  const target = { targetType: 'expense_claim', targetId: (await submitClaim()).id };
  const process = await startProcess(approver, { template, ...target });
  await setAbsence(approver, deputy);

  await runStepCommand(colleague, process, 'complete');

  assert.deepEqual(await listKinds(deputy), ['claim_assigned']);
});
