import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addAccountant, addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { addVersion, uploadFile } from '../support/files.js';
import { createComment, getRecord, listValues, patchRecord } from '../support/records.js';
import { pullChanges, pullChangesAfter } from '../support/sync.js';
import { updateUser } from '../support/users.js';

test('lists numbered invoices for an accountant, and no drafts or other documents', async t => {
  const team = await createTeam(t);
  const invoice = await createRegisteredDocument(team.employee);
  await createDraft(team.employee);
  await createRegisteredDocument(team.employee, { type: 'contract' });

  assert.deepEqual(await listValues(addAccountant(team), '/documents', 'id'), [invoice.id]);
});

test('lists approved and paid claims for an accountant, and no submitted ones', async t => {
  const team = await createClaimTeam(t);
  await team.submitClaim();
  await team.approveClaim();
  await runClaimCommand(team.admin, await team.approveClaim(), 'mark-paid');

  assert.deepEqual(await listValues(addAccountant(team), '/expenses', 'status'), [
    'paid',
    'approved',
  ]);
});

test("hides another organisation's invoice from an accountant", async t => {
  const team = await createTeam(t);
  const invoice = await createRegisteredDocument(addTeam(team.server).employee);

  assertProblem(await addAccountant(team).get(`/documents/${invoice.id}`), 404, 'not_found');
});

test("lets an accountant download an invoice's file", async t => {
  const team = await createTeam(t);
  const { fileKey } = await addVersion(
    team.employee,
    await createRegisteredDocument(team.employee),
  );

  assert.equal((await addAccountant(team).get(`/files/${fileKey}`)).status, 200);
});

test("lets an accountant download an approved claim's receipt", async t => {
  const team = await createClaimTeam(t);
  const { fileKey } = await uploadFile(team.employee);
  const claim = await team.submitClaim(team.employee, [team.buildLine({ receiptKey: fileKey })]);
  await runClaimCommand(team.approver, claim, 'approve');

  assert.equal((await addAccountant(team).get(`/files/${fileKey}`)).status, 200);
});

test("lets an accountant read an invoice's comments", async t => {
  const team = await createTeam(t);
  const comment = await createComment(team.employee, await createRegisteredDocument(team.employee));

  assert.deepEqual(await listValues(addAccountant(team), '/comments', 'id'), [comment.id]);
});

test("removes a returned claim from an accountant's phone", async t => {
  const team = await createClaimTeam(t);
  const claim = await team.approveClaim();

  const changes = await pullChangesAfter(addAccountant(team), () =>
    runClaimCommand(team.admin, claim, 'return', { reason: 'Wrong date' }),
  );

  assert.equal(changes.find(change => change.id === claim.id).record, null);
});

test('sends existing invoices to a user who gains the permission', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  const invoice = await createRegisteredDocument(employee);
  const { cursor } = await pullChanges(colleague);

  await updateUser(admin, colleague, { canManageFinance: true });

  const { changes } = await pullChanges(colleague, { cursor });
  assert.ok(changes.some(change => change.record?.id === invoice.id));
});

test('hides invoices from a user who loses the permission', async t => {
  const team = await createTeam(t);
  const accountant = addAccountant(team);
  await createRegisteredDocument(team.employee);

  await updateUser(team.admin, accountant, { canManageFinance: false });

  assert.deepEqual(await listValues(accountant, '/documents', 'id'), []);
});

test('forbids a user to give themselves the permission', async t => {
  const { employee } = await createTeam(t);
  const user = await getRecord(employee, '/users', employee);

  const response = await patchRecord(employee, '/users', user, { canManageFinance: true });

  assertProblem(response, 403, 'forbidden');
});
