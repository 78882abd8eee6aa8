import assert from 'node:assert/strict';
import { test } from 'node:test';

import { markRestored } from '../../src/backup/markRestored.js';
import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createClaim, createClaimTeam, runClaimCommand } from '../support/claims.js';
import { addTeam, addUser, createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { addVersion } from '../support/files.js';
import { createCompany, listValues, patchRecord } from '../support/records.js';
import { deactivateUser } from '../support/users.js';
import { MANAGER_APPROVAL, runStepCommand, startDocumentProcess } from '../support/workflow.js';

async function listEntries(client, entity, record) {
  return (await client.get(`/history/${entity}/${record.id}`).expect(200)).body.items;
}

async function registerEditedDraft(owner) {
  const draft = await createDraft(owner, { title: 'Private wording' });
  await patchRecord(owner, '/documents', draft, { title: 'Oak boards' }).expect(200);
  return (await owner.post(`/documents/${draft.id}/register`).expect(200)).body;
}

test('reports who changed a field and when, with its old and new values', async t => {
  const { server, employee, colleague } = await createTeam(t);
  const company = await createCompany(employee, { name: 'Tartak Lis' });
  server.clock.setNow('2027-01-13T10:00:00.000Z');
  await patchRecord(colleague, '/companies', company, { name: 'Tartak Maj' }).expect(200);

  const [entry] = await listEntries(employee, 'company', company);

  assert.deepEqual(entry, {
    id: 1,
    entity: 'company',
    action: 'update',
    userId: colleague.id,
    onBehalfOfId: null,
    occurredAt: '2027-01-13T10:00:00.000Z',
    subject: null,
    comment: null,
    changes: [{ field: 'name', oldValue: 'Tartak Lis', newValue: 'Tartak Maj' }],
  });
});

test("reports an opportunity's change of value", async t => {
  const { employee, colleague } = await createTeam(t);
  const opportunity = await createOpportunity(employee, { value: '100.00' });
  await patchRecord(employee, '/opportunities', opportunity, { value: '90.00' }).expect(200);

  const [entry] = await listEntries(colleague, 'opportunity', opportunity);

  assert.deepEqual(entry.changes, [{ field: 'value', oldValue: '100.00', newValue: '90.00' }]);
});

test('pages newest first through the events of the record and its process', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const steps = [MANAGER_APPROVAL];
  const { document, process } = await startDocumentProcess({ admin, starter: employee, steps });
  await runStepCommand(approver, process, 'approve');

  const path = `/history/document/${document.id}`;
  const actions = await listValues(employee, path, 'action', { limit: 2 });

  assert.deepEqual(actions, ['finish-workflow', 'approve', 'create', 'register', 'create']);
});

test("reports a decision's step, comment and the assignee that an admin replaced", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { document, process } = await startDocumentProcess({ admin, starter: employee });
  await runStepCommand(admin, process, 'approve', { comment: 'Agreed' });

  const [{ subject, comment, onBehalfOfId }] = await listEntries(employee, 'document', document);

  assert.deepEqual([subject, comment, onBehalfOfId], ['Manager', 'Agreed', approver.id]);
});

test("reports a reassignment's comment", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { document, process } = await startDocumentProcess({ admin, starter: employee });
  await runStepCommand(approver, process, 'reassign', { assigneeId: admin.id, comment: 'Away' });

  const [entry] = await listEntries(employee, 'document', document);

  assert.equal(entry.comment, 'Away');
});

test("reports who got a leaver's approval that the successor may not give", async t => {
  const { server, orgId, admin, approver } = await createTeam(t);
  const successor = addUser(server, { orgId, role: 'approver', managerId: approver.id });
  const { document } = await startDocumentProcess({ admin, starter: successor });
  await deactivateUser(admin, approver, successor);

  const [entry] = await listEntries(admin, 'document', document);

  assert.deepEqual(entry.changes, [{ field: 'assigneeId', oldValue: null, newValue: admin.id }]);
});

test("reports a change to a claim's line", async t => {
  const { employee, buildLine } = await createClaimTeam(t);
  const line = buildLine({ amountGross: '40.00' });
  const claim = await createClaim(employee, [line]);
  await runClaimCommand(employee, claim, 'save-line', { ...line, amountGross: '45.00' });

  const [entry] = await listEntries(employee, 'expense_claim', claim);

  assert.deepEqual(entry.changes, [
    { field: 'amountGross', oldValue: '40.00', newValue: '45.00' },
    { field: 'totalGross', oldValue: '40.00', newValue: '45.00' },
  ]);
});

test("reports a new file's version number", async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await addVersion(employee, document);

  const [entry] = await listEntries(employee, 'document', document);

  assert.deepEqual(entry.changes, [{ field: 'versionNo', oldValue: null, newValue: 1 }]);
});

test('reports a restore once, with no user', async t => {
  const { server, admin, employee } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });
  markRestored(server.database, server.clock.now());

  const entries = await listEntries(employee, 'document', document);

  const restores = entries.filter(entry => entry.action === 'restore_backup');
  assert.deepEqual(
    restores.map(entry => entry.userId),
    [null],
  );
});

test("shows a draft's earlier content to its owner", async t => {
  const { employee } = await createTeam(t);
  const document = await registerEditedDraft(employee);

  const entries = await listEntries(employee, 'document', document);

  assert.match(JSON.stringify(entries), /Private wording/);
});

test("hides a draft's events and earlier content from an admin", async t => {
  const { admin, employee } = await createTeam(t);
  const document = await registerEditedDraft(employee);

  const entries = await listEntries(admin, 'document', document);

  assert.deepEqual(
    entries.map(entry => entry.action),
    ['register'],
  );
  assert.doesNotMatch(JSON.stringify(entries), /Private wording/);
});

test('hides what a withdrawn claim held before it was submitted again', async t => {
  const { approver, employee, buildLine, submitClaim } = await createClaimTeam(t);
  const claim = await runClaimCommand(employee, await submitClaim(), 'withdraw');
  const line = buildLine({ amountGross: '7.00', description: 'Private wording' });
  await runClaimCommand(employee, claim, 'save-line', line);
  await runClaimCommand(employee, claim, 'remove-line', { lineId: line.id });
  await runClaimCommand(employee, claim, 'submit');

  const entries = await listEntries(approver, 'expense_claim', claim);

  assert.deepEqual(
    entries.map(entry => entry.action),
    ['submit', 'withdraw', 'submit'],
  );
  assert.doesNotMatch(JSON.stringify(entries), /Private wording|47\.00/);
});

test('answers 404 for a document that the user may not read', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  assertProblem(await colleague.get(`/history/document/${document.id}`), 404, 'not_found');
});

test('answers 404 for a claim that the user may not read', async t => {
  const { colleague, submitClaim } = await createClaimTeam(t);
  const claim = await submitClaim();

  assertProblem(await colleague.get(`/history/expense_claim/${claim.id}`), 404, 'not_found');
});

test("answers 404 for another organisation's company", async t => {
  const { server, admin } = await createTeam(t);
  const company = await createCompany(addTeam(server).admin);

  assertProblem(await admin.get(`/history/company/${company.id}`), 404, 'not_found');
});

test('rejects an entity that has no history', async t => {
  const { admin } = await createTeam(t);

  assertProblem(await admin.get(`/history/user/${admin.id}`), 422, 'validation_failed');
});

test('rejects a malformed cursor', async t => {
  const { admin } = await createTeam(t);
  const company = await createCompany(admin);

  const response = await admin.get(`/history/company/${company.id}`, { cursor: 'x' });

  assertFieldError(response, 'cursor', 'invalid');
});
