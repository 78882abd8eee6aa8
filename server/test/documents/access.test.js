import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument, postSharing } from '../support/documents.js';
import { listReaderNames, listValues, patchRecord } from '../support/records.js';

async function createReaders(t) {
  const { server, orgId, ...members } = await createTeam(t);
  return { ...members, foreignAdmin: addTeam(server).admin };
}

test('shows a draft only to its owner', async t => {
  const readers = await createReaders(t);

  const { id } = await createDraft(readers.employee, { addresseeId: readers.colleague.id });

  assert.deepEqual(await listReaderNames(readers, `/documents/${id}`), ['employee']);
});

test("shows a registered document to its owner, the owner's manager and admins", async t => {
  const readers = await createReaders(t);

  const { id } = await createRegisteredDocument(readers.employee);

  assert.deepEqual(await listReaderNames(readers, `/documents/${id}`), [
    'admin',
    'approver',
    'employee',
  ]);
});

test("shows an addressed document to the addressee and the addressee's manager", async t => {
  const readers = await createReaders(t);

  const { id } = await createRegisteredDocument(readers.colleague, {
    addresseeId: readers.employee.id,
  });

  assert.deepEqual(await listReaderNames(readers, `/documents/${id}`), [
    'admin',
    'approver',
    'colleague',
    'employee',
  ]);
});

test("hides an addressed document from the owner's manager", async t => {
  const { employee, colleague, approver } = await createTeam(t);

  const { id } = await createRegisteredDocument(employee, { addresseeId: colleague.id });

  assertProblem(await approver.get(`/documents/${id}`), 404, 'not_found');
});

test('shows a document to a user with whom it is shared', async t => {
  const { employee, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  await postSharing(employee, document, { sharedWithUserIds: [colleague.id] });

  assert.deepEqual(await listValues(colleague, '/documents', 'id'), [document.id]);
});

test('shows a document shared with the company to that company only', async t => {
  const readers = await createReaders(t);
  const document = await createRegisteredDocument(readers.colleague);

  await postSharing(readers.colleague, document, { isSharedWithCompany: true });

  assert.deepEqual(await listReaderNames(readers, `/documents/${document.id}`), [
    'admin',
    'approver',
    'colleague',
    'employee',
  ]);
});

test("refuses to share with another organisation's user", async t => {
  const { employee, foreignAdmin } = await createReaders(t);
  const document = await createRegisteredDocument(employee);

  const response = await postSharing(employee, document, { sharedWithUserIds: [foreignAdmin.id] });

  assertFieldError(response, 'sharedWithUserIds', 'not_found');
});

test('refuses to share a draft', async t => {
  const { employee } = await createTeam(t);

  assertProblem(await postSharing(employee, await createDraft(employee)), 409, 'document_is_draft');
});

const CHANGE_SENDERS = {
  editing: (client, document) => patchRecord(client, '/documents', document, { title: 'Pine' }),
  sharing: postSharing,
  archiving: (client, document) => client.post(`/documents/${document.id}/archive`),
};

for (const [description, memberName, status] of [
  ['the addressee', 'employee', 200],
  ['an admin', 'admin', 200],
  ["the addressee's manager", 'approver', 403],
  ["another organisation's admin", 'foreignAdmin', 404],
]) {
  for (const [changeName, sendChange] of Object.entries(CHANGE_SENDERS)) {
    test(`responds ${status} to ${changeName} by ${description}`, async t => {
      const readers = await createReaders(t);
      const document = await createRegisteredDocument(readers.colleague, {
        addresseeId: readers.employee.id,
      });

      const response = await sendChange(readers[memberName], document);

      assert.equal(response.status, status);
    });
  }
}

test("does not let an admin delete someone's draft", async t => {
  const { employee, admin } = await createTeam(t);
  const { id } = await createDraft(employee);

  assertProblem(await admin.delete(`/documents/${id}`), 404, 'not_found');
});

test('leaves a document as it is when its sharing does not change', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  const response = await postSharing(employee, document, { sharedWithUserIds: [] });

  assert.deepEqual(response.body, document);
});
