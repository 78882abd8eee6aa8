import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClaimTeam } from '../support/claims.js';
import { addUser, createTeam } from '../support/createTeam.js';
import { listKinds } from '../support/notifications.js';
import { getRecord, listValues, patchRecord } from '../support/records.js';
import { deactivateUser } from '../support/users.js';
import {
  ADMIN_APPROVAL,
  buildTaskStep,
  createTemplate,
  postCancellation,
  runStepCommand,
  startDocumentProcess,
  startProcess,
} from '../support/workflow.js';

const PATH = '/workflow/instances';

/** `employee` starts a process without a target, and `colleague` succeeds them. */
async function createTransferredProcess(t) {
  const team = await createTeam(t);
  const template = await createTemplate(team.admin, { steps: [ADMIN_APPROVAL] });
  const process = await startProcess(team.employee, { template });
  await deactivateUser(team.admin, team.employee, team.colleague);
  return { ...team, process };
}

test("lists a leaver's running process as the successor's", async t => {
  const { colleague, process } = await createTransferredProcess(t);

  const ids = await listValues(colleague, PATH, 'id', { ownerId: colleague.id });

  assert.deepEqual(ids, [process.id]);
});

test("lets the successor cancel a leaver's process", async t => {
  const { colleague, process } = await createTransferredProcess(t);

  assert.equal((await postCancellation(colleague, process)).body.status, 'cancelled');
});

test("notifies the successor of the result of a leaver's process", async t => {
  const { admin, colleague, process } = await createTransferredProcess(t);

  await runStepCommand(admin, process, 'approve');

  assert.deepEqual(await listKinds(colleague), ['process_approved']);
});

test('keeps the leaver as the starter', async t => {
  const { admin, employee, process } = await createTransferredProcess(t);

  assert.equal((await getRecord(admin, PATH, process)).startedBy, employee.id);
});

test("names the process's new owner in its document's history", async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });

  await deactivateUser(admin, employee, colleague);

  const [changes] = await listValues(admin, `/history/document/${document.id}`, 'changes');
  assert.deepEqual(changes, [{ field: 'ownerId', oldValue: null, newValue: colleague.id }]);
});

test('leaves a finished process with the leaver', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const { process } = await startDocumentProcess({ admin, starter: employee });
  await postCancellation(employee, process).expect(200);

  await deactivateUser(admin, employee, colleague);

  assert.equal((await getRecord(admin, PATH, process)).ownerId, employee.id);
});

test("does not hand a claim's process to a successor who is its claimant", async t => {
  const { server, orgId, admin, approver, submitClaim } = await createClaimTeam(t);
  const claimant = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  const process = await startProcess(approver, {
    template: await createTemplate(admin, { steps: [ADMIN_APPROVAL] }),
    targetType: 'expense_claim',
    targetId: (await submitClaim(claimant)).id,
  });

  await deactivateUser(admin, approver, claimant);

  assert.equal((await getRecord(admin, PATH, process)).ownerId, admin.id);
});

test("hands an approval to the requester's manager when its holder becomes an employee", async t => {
  const { admin, approver, employee, server, orgId } = await createTeam(t);
  const holder = addUser(server, { orgId, role: 'approver' });
  const { process } = await startDocumentProcess({ admin, starter: employee });
  await runStepCommand(approver, process, 'reassign', { assigneeId: holder.id });

  await patchRecord(admin, '/users', await getRecord(admin, '/users', holder), {
    role: 'employee',
  }).expect(200);

  assert.equal((await getRecord(admin, PATH, process)).steps[0].assigneeId, approver.id);
});

test('keeps an approval with the user whom its template names after their demotion', async t => {
  const { admin, employee, server, orgId } = await createTeam(t);
  const holder = addUser(server, { orgId, role: 'approver' });
  const steps = [{ ...buildTaskStep(holder), kind: 'approval' }];
  const { process } = await startDocumentProcess({ admin, starter: employee, steps });

  await patchRecord(admin, '/users', await getRecord(admin, '/users', holder), {
    role: 'employee',
  }).expect(200);

  assert.equal((await getRecord(admin, PATH, process)).steps[0].assigneeId, holder.id);
});
