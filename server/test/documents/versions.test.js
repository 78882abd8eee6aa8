import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { addVersion, postVersion, uploadFile } from '../support/files.js';
import { listReaderNames, listValues } from '../support/records.js';
import { runStepCommand, startDocumentProcess } from '../support/workflow.js';

test('counts versions within each attachment', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  const { attachmentId } = await addVersion(employee, document);
  await addVersion(employee, document);

  await addVersion(employee, document, { attachmentId });

  assert.deepEqual(
    await listValues(employee, '/versions', 'versionNo', { documentId: document.id }),
    [1, 1, 2],
  );
});

test("keeps an earlier version's file", async t => {
  const { employee, approver } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  const { attachmentId, fileKey } = await addVersion(employee, document);

  await addVersion(employee, document, { attachmentId });

  assert.equal((await approver.get(`/files/${fileKey}`)).status, 200);
});

test("shows versions to the document's readers only", async t => {
  const { employee, approver, colleague } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  const version = await addVersion(employee, document);

  for (const path of [`/versions/${version.id}`, `/versions?documentId=${document.id}`]) {
    assert.deepEqual(await listReaderNames({ approver, colleague }, path), ['approver']);
  }
});

test("refuses to attach another user's upload", async t => {
  const { employee, colleague } = await createTeam(t);
  const { fileKey } = await uploadFile(colleague);

  assertFieldError(
    await postVersion(employee, await createDraft(employee), { fileKey }),
    'fileKey',
    'not_found',
  );
});

test('refuses a used version id', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  const { id } = await addVersion(employee, draft);

  assertProblem(await postVersion(employee, draft, { id }), 409, 'id_in_use');
});

test('refuses a version from a user who only reads the document', async t => {
  const { employee, approver } = await createTeam(t);

  assertProblem(
    await postVersion(approver, await createRegisteredDocument(employee)),
    403,
    'forbidden',
  );
});

for (const [description, memberName, status] of [
  ['the owner', 'employee', 201],
  ["the active step's assignee", 'approver', 201],
  ["a waiting step's assignee", 'admin', 403],
]) {
  test(`responds ${status} to a version from ${description} in a workflow`, async t => {
    const team = await createTeam(t);
    const { document } = await startDocumentProcess({ admin: team.admin, starter: team.employee });

    assert.equal((await postVersion(team[memberName], document)).status, status);
  });
}

test('refuses a version after the first approval', async t => {
  const { admin, approver, employee } = await createTeam(t);
  const { document, process } = await startDocumentProcess({ admin, starter: employee });
  await runStepCommand(approver, process, 'approve');

  assertProblem(await postVersion(employee, document), 409, 'approval_given');
});

test("removes a draft's attachment with all its versions", async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  const { attachmentId } = await addVersion(employee, draft);
  await addVersion(employee, draft, { attachmentId });

  const { body } = await employee.post(`/documents/${draft.id}/remove-attachment`, {
    attachmentId,
  });

  assert.deepEqual(body.versions, []);
});

test('refuses to remove an unknown attachment', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createDraft(employee);

  const response = await employee.post(`/documents/${id}/remove-attachment`, {
    attachmentId: randomUUID(),
  });

  assertFieldError(response, 'attachmentId', 'not_found');
});

test("refuses to remove a registered document's attachment", async t => {
  const { employee } = await createTeam(t);
  const { documentId, attachmentId } = await addVersion(
    employee,
    await createRegisteredDocument(employee),
  );

  const response = await employee.post(`/documents/${documentId}/remove-attachment`, {
    attachmentId,
  });

  assertProblem(response, 409, 'document_not_draft');
});
