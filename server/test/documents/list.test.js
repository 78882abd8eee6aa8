import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument, postSharing } from '../support/documents.js';
import { createCompany, listValues, patchRecord } from '../support/records.js';

for (const role of ['employee', 'admin']) {
  test(`pages an ${role}'s documents newest first`, async t => {
    const client = (await createTeam(t))[role];
    for (const title of ['A', 'B', 'C']) await createRegisteredDocument(client, { title });

    assert.deepEqual(await listValues(client, '/documents', 'title', { limit: 2 }), [
      'C',
      'B',
      'A',
    ]);
  });

  test(`combines the type and status filters for an ${role}`, async t => {
    const client = (await createTeam(t))[role];
    await createDraft(client, { title: 'A' });
    await createRegisteredDocument(client, { title: 'B', type: 'internal' });
    await createRegisteredDocument(client, { title: 'C' });

    const query = { type: ['invoice', 'contract'], status: 'registered' };

    assert.deepEqual(await listValues(client, '/documents', 'title', query), ['C']);
  });
}

test('lists a document once when the user reads it for two reasons', async t => {
  const { employee } = await createTeam(t);
  const document = await createRegisteredDocument(employee);
  await postSharing(employee, document, { isSharedWithCompany: true });

  assert.deepEqual(await listValues(employee, '/documents', 'id'), [document.id]);
});

test('omits unreadable documents from lists, filters and search', async t => {
  const { employee, colleague, admin } = await createTeam(t);
  const company = await createCompany(employee);
  await createDraft(employee, { counterpartyId: company.id });

  for (const query of [
    {},
    { q: 'oak' },
    { ownerId: employee.id },
    { counterpartyId: company.id },
  ]) {
    assert.equal((await listValues(employee, '/documents', 'id', query)).length, 1);
    assert.deepEqual(await listValues(colleague, '/documents', 'id', query), []);
    assert.deepEqual(await listValues(admin, '/documents', 'id', query), []);
  }
});

for (const q of ['lodz', 'ŁÓD biu', 'INV/2027/1']) {
  test(`finds a document by "${q}"`, async t => {
    const { employee } = await createTeam(t);
    await createRegisteredDocument(employee, { title: 'Biuro Łódź' });
    await createDraft(employee);

    assert.deepEqual(await listValues(employee, '/documents', 'title', { q }), ['Biuro Łódź']);
  });
}

test('pages search results', async t => {
  const { employee } = await createTeam(t);
  for (const title of ['Oak A', 'Pine', 'Oak B']) await createDraft(employee, { title });

  assert.deepEqual(await listValues(employee, '/documents', 'title', { q: 'oak', limit: 1 }), [
    'Oak B',
    'Oak A',
  ]);
});

test("finds a document by its counterparty's new name", async t => {
  const { employee } = await createTeam(t);
  const company = await createCompany(employee);
  const { id } = await createDraft(employee, { counterpartyId: company.id });

  await patchRecord(employee, '/companies', company, { name: 'Żubr' });

  assert.deepEqual(await listValues(employee, '/documents', 'id', { q: 'zubr' }), [id]);
});
