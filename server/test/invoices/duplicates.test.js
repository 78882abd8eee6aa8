import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { createCompany } from '../support/records.js';
import { pullChangesAfter } from '../support/sync.js';

/** The admin registers INV/2027/1, which the employee may not read. */
async function createInvoiceFixture(t) {
  const team = await createTeam(t);
  const company = await createCompany(team.admin);
  const fields = { counterpartyId: company.id, externalNumber: 'FV Ż/12' };
  return { ...team, fields, original: await createRegisteredDocument(team.admin, fields) };
}

async function findDuplicate(client, query) {
  return (await client.get('/invoices/duplicate', query).expect(200)).body;
}

test('reveals only the number of a duplicate that the user may not read', async t => {
  const { employee, fields, original } = await createInvoiceFixture(t);

  assert.deepEqual(await findDuplicate(employee, fields), { registerNo: original.registerNo });
});

test("ignores the case and spacing of the sender's number", async t => {
  const { employee, fields, original } = await createInvoiceFixture(t);

  const { registerNo } = await findDuplicate(employee, { ...fields, externalNumber: 'fvż / 12' });

  assert.equal(registerNo, original.registerNo);
});

test('finds no duplicate from another counterparty', async t => {
  const { employee, fields } = await createInvoiceFixture(t);
  const { id: counterpartyId } = await createCompany(employee);

  assert.deepEqual(await findDuplicate(employee, { ...fields, counterpartyId }), {
    registerNo: null,
  });
});

test('does not count a document as its own duplicate', async t => {
  const { admin, fields, original } = await createInvoiceFixture(t);

  assert.deepEqual(await findDuplicate(admin, { ...fields, documentId: original.id }), {
    registerNo: null,
  });
});

test('does not count a draft or a contract as a duplicate', async t => {
  const { employee, fields } = await createInvoiceFixture(t);
  const otherFields = { ...fields, externalNumber: 'FV 13' };
  await createDraft(employee, otherFields);
  await createRegisteredDocument(employee, { ...otherFields, type: 'contract' });

  assert.deepEqual(await findDuplicate(employee, otherFields), { registerNo: null });
});

test('marks only the invoice that was registered later', async t => {
  const { admin, employee, fields, original } = await createInvoiceFixture(t);

  const duplicate = await createRegisteredDocument(employee, fields);

  const { body: first } = await admin.get(`/documents/${original.id}`);
  assert.deepEqual(
    [first.duplicateOfRegisterNo, duplicate.duplicateOfRegisterNo],
    [null, original.registerNo],
  );
});

test("syncs the removal of the mark when the first invoice's number is corrected", async t => {
  const { admin, employee, fields, original } = await createInvoiceFixture(t);
  const duplicate = await createRegisteredDocument(employee, fields);
  const correction = { externalNumber: 'FV 11', baseUpdatedAt: original.updatedAt };

  const changes = await pullChangesAfter(employee, () =>
    admin.patch(`/documents/${original.id}`, correction).expect(200),
  );

  assert.equal(changes.find(({ id }) => id === duplicate.id).record.duplicateOfRegisterNo, null);
});
