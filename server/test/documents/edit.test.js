import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument, postDocument } from '../support/documents.js';
import { createComment, patchRecord } from '../support/records.js';
import { deactivateUser } from '../support/users.js';

for (const [fields, field, code] of [
  [{ title: ' ' }, 'title', 'required'],
  [{ title: 'a'.repeat(201) }, 'title', 'name_too_long'],
  [{ description: 'a'.repeat(10_001) }, 'description', 'text_too_long'],
  [{ docDate: '2027-02-30' }, 'docDate', 'invalid'],
  [{ amountGross: '1.234' }, 'amountGross', 'invalid_amount'],
  [{ amountGross: '1', currency: 'zł' }, 'currency', 'invalid_currency'],
  [{ type: 'internal', externalNumber: 'FV 1' }, 'externalNumber', 'not_applicable'],
  [{ counterpartyId: randomUUID() }, 'counterpartyId', 'not_found'],
  [{ status: 'approved' }, 'status', 'unknown_field'],
]) {
  test(`rejects a document whose ${field} is ${code}`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postDocument(employee, fields), field, code);
  });
}

test('names every missing field at once', async t => {
  const { employee } = await createTeam(t);

  const { body } = await employee.post('/documents', {});

  assert.deepEqual(
    body.errors.map(error => error.field),
    ['id', 'title', 'type', 'docDate'],
  );
});

test("rejects another organisation's user as the addressee", async t => {
  const { server, employee } = await createTeam(t);

  const response = await postDocument(employee, { addresseeId: addTeam(server).admin.id });

  assertFieldError(response, 'addresseeId', 'not_found');
});

test("stores a correction's negative amount in the organisation's currency", async t => {
  const { employee } = await createTeam(t);

  const { amountGross, currency } = await createDraft(employee, { amountGross: '-60.5' });

  assert.deepEqual([amountGross, currency], ['-60.50', 'PLN']);
});

test('stores a blank amount and currency as null', async t => {
  const { employee } = await createTeam(t);

  const { amountGross, currency } = await createDraft(employee, { amountGross: '', currency: ' ' });

  assert.deepEqual([amountGross, currency], [null, null]);
});

test('changes only the fields of an update', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee, { description: 'For the roof' });

  const { body } = await patchRecord(employee, '/documents', draft, { title: 'Pine' });

  assert.deepEqual(body, { ...draft, title: 'Pine', updatedAt: body.updatedAt });
});

test('fixes the type once there is a number', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  assertFieldError(
    await patchRecord(employee, '/documents', document, { type: 'contract' }),
    'type',
    'type_fixed',
  );
});

test('deletes a draft with its comments', async t => {
  const { employee } = await createTeam(t);
  const draft = await createDraft(employee);
  const comment = await createComment(employee, draft);

  await employee.delete(`/documents/${draft.id}`).expect(204);

  assertProblem(await employee.get(`/documents/${draft.id}`), 404, 'not_found');
  assertProblem(await employee.get(`/comments/${comment.id}`), 404, 'not_found');
});

test('refuses to delete a registered document', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);

  assertProblem(await employee.delete(`/documents/${document.id}`), 409, 'document_not_draft');
});

test('locks an archived document', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createRegisteredDocument(employee);
  const { body: archived } = await employee.post(`/documents/${id}/archive`);

  assertProblem(
    await patchRecord(employee, '/documents', archived, { title: 'Pine' }),
    409,
    'document_archived',
  );
});

test('returns an archived document to its earlier status', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createRegisteredDocument(employee);
  await employee.post(`/documents/${id}/archive`).expect(200);

  assert.equal((await employee.post(`/documents/${id}/unarchive`)).body.status, 'registered');
});

for (const [command, code] of [
  ['archive', 'document_is_draft'],
  ['unarchive', 'document_not_archived'],
]) {
  test(`refuses to ${command} a draft`, async t => {
    const { employee } = await createTeam(t);
    const { id } = await createDraft(employee);

    assertProblem(await employee.post(`/documents/${id}/${command}`), 409, code);
  });
}

test('rejects a deactivated user as a new addressee', async t => {
  const { admin, employee, colleague } = await createTeam(t);
  await deactivateUser(admin, colleague, employee);

  const response = await postDocument(employee, { addresseeId: colleague.id });

  assertFieldError(response, 'addresseeId', 'not_found');
});
