import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createComment as insertComment } from '../../src/modules/comments/service.js';
import { createDocument, registerDocument } from '../../src/modules/documents/service.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { createComment, createCompany } from '../support/records.js';
import { getSyncPage, pullChanges } from '../support/sync.js';
import { startDocumentProcess } from '../support/workflow.js';

function insertRegisteredDocuments(context, documentCount) {
  const ids = Array.from({ length: documentCount }, () => randomUUID());
  for (const id of ids) {
    createDocument(context, { id, title: 'Letter', type: 'incoming', docDate: '2027-01-08' });
    registerDocument(context, id, {});
  }
  return ids;
}

function collectIds(changes, entity) {
  return new Set(changes.filter(change => change.entity === entity).map(change => change.id));
}

test("sends reference data, then the user's open work, then recent records", async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });
  await createComment(employee, document);
  await createCompany(employee);

  const { changes } = await pullChanges(approver);

  assert.deepEqual(
    [...new Set(changes.map(change => change.entity))],
    [
      'organisation',
      'user',
      'template',
      'process',
      'document',
      'comment',
      'notification',
      'company',
    ],
  );
});

test('marks only the first page as a reset', async t => {
  const { employee } = await createTeam(t);

  const firstPage = await getSyncPage(employee, { limit: 1 });
  const secondPage = await getSyncPage(employee, { limit: 1, cursor: firstPage.cursor });

  assert.deepEqual([firstPage.isReset, secondPage.isReset], [true, false]);
});

test('continues a snapshot whose page ends between unpaid invoices', async t => {
  const { admin, employee } = await createTeam(t);
  await createRegisteredDocument(employee);
  await createRegisteredDocument(employee);

  assert.deepEqual(
    (await pullChanges(admin, { limit: 1 })).changes,
    (await pullChanges(admin)).changes,
  );
});

test('sends the same records for any page size', async t => {
  const { admin, approver, employee } = await createTeam(t);
  await startDocumentProcess({ admin, starter: employee });
  await startDocumentProcess({ admin, starter: employee });

  assert.deepEqual(
    (await pullChanges(approver, { limit: 1 })).changes,
    (await pullChanges(approver)).changes,
  );
});

test('sends a write made during the snapshot', async t => {
  const { employee } = await createTeam(t);
  await createCompany(employee);
  const { cursor } = await getSyncPage(employee);

  const draft = await createDraft(employee);

  assert.deepEqual(
    collectIds((await pullChanges(employee, { cursor })).changes, 'document'),
    new Set([draft.id]),
  );
});

test('a snapshot of more than 2,000 documents', async t => {
  const { server, admin, employee } = await createTeam(t);
  const oldDocument = await createRegisteredDocument(employee);
  const draft = await createDraft(employee);
  const { document: inWorkflow } = await startDocumentProcess({ admin, starter: employee });
  const newestIds = insertRegisteredDocuments(createUserContext(server, employee), 2000);

  const ids = collectIds((await pullChanges(employee)).changes, 'document');

  await t.test('holds the 2,000 newest', () => {
    assert.ok(newestIds.every(id => ids.has(id)));
  });

  await t.test("holds the user's older open work", () => {
    assert.deepEqual([ids.has(draft.id), ids.has(inWorkflow.id)], [true, true]);
  });

  await t.test('omits any other older document', () => {
    assert.equal(ids.has(oldDocument.id), false);
  });
});

test('holds the 500 newest comments', async t => {
  const { server, employee } = await createTeam(t);
  const { id: targetId } = await createDraft(employee);
  const context = createUserContext(server, employee);
  for (let index = 0; index < 501; index += 1) {
    insertComment(context, { id: randomUUID(), targetType: 'document', targetId, body: 'Checked' });
  }

  assert.equal(collectIds((await pullChanges(employee)).changes, 'comment').size, 500);
});

test("omits unreadable records and another organisation's", async t => {
  const { server, admin, employee, colleague } = await createTeam(t);
  const { document } = await startDocumentProcess({ admin, starter: employee });
  await createComment(employee, document);
  await createCompany(addTeam(server).employee);

  const { changes } = await pullChanges(colleague);

  assert.deepEqual(
    [...new Map(changes.map(change => [change.id, change.entity])).values()],
    ['organisation', 'user', 'user', 'user', 'user', 'template'],
  );
});
