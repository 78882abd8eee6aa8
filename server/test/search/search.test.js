import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClaim } from '../support/claims.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createContact, createOpportunity } from '../support/crm.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { createProduct } from '../support/products.js';
import { createCompany, listValues } from '../support/records.js';
import { createTask } from '../support/tasks.js';

async function listMatchedEntities(client, q) {
  const { body } = await client.get('/search', { q }).expect(200);
  return Object.keys(body).filter(entity => body[entity].items.length > 0);
}

test('finds each of the seven entities without letter case or diacritics', async t => {
  const { admin } = await createTeam(t);
  await createProduct(admin, { name: 'Łódź' });
  await createCompany(admin, { name: 'Łódź' });
  await createContact(admin, { name: 'Łódź' });
  await createOpportunity(admin, { title: 'Łódź' });
  await createDraft(admin, { title: 'Łódź' });
  await createClaim(admin, [], { title: 'Łódź' });
  await createTask(admin, { title: 'Łódź' });

  assert.deepEqual(await listMatchedEntities(admin, 'LODZ'), [
    'company',
    'contact',
    'document',
    'expense_claim',
    'opportunity',
    'product',
    'task',
  ]);
});

for (const q of ['PL 526-025-02-74', '601 234 567', '+48 601-234-567', '0048601234567']) {
  test(`finds a company by q=${q}`, async t => {
    const { employee } = await createTeam(t);
    await createCompany(employee, { taxId: '5260250274', phone: '601234567' });

    assert.deepEqual(await listMatchedEntities(employee, q), ['company']);
  });
}

test('reveals nothing of records that the user may not read', async t => {
  const { employee, colleague } = await createTeam(t);
  const emptyResponse = await colleague.get('/search', { q: 'salary', limit: 1 }).expect(200);
  await createDraft(employee, { title: 'Salary draft' });
  await createRegisteredDocument(employee, { title: 'Salary annex' });
  await createClaim(employee, [], { title: 'Salary advance' });
  await createTask(employee, { title: 'Salary review' });

  const response = await colleague.get('/search', { q: 'salary', limit: 1 }).expect(200);

  assert.deepEqual(response.body, emptyResponse.body);
});

test("finds no other organisation's records", async t => {
  const { server, admin } = await createTeam(t);
  await createCompany(addTeam(server).admin, { name: 'Tartak' });

  assert.deepEqual(await listMatchedEntities(admin, 'tartak'), []);
});

for (const [description, q] of [
  ['a missing', undefined],
  ['an empty', ''],
  ['a blank', '   '],
  ['a punctuation-only', '"*(-:%'],
  ['a very long', 'oak'.repeat(2000)],
]) {
  test(`matches nothing for ${description} q`, async t => {
    const { employee } = await createTeam(t);
    await createDraft(employee, { title: 'Oak boards' });

    assert.deepEqual(await listMatchedEntities(employee, q), []);
  });
}

test("gives a cursor that continues in the entity's list", async t => {
  const { employee } = await createTeam(t);
  await createDraft(employee, { title: 'Oak boards' });
  await createDraft(employee, { title: 'Oak table' });

  const { body } = await employee.get('/search', { q: 'oak', limit: 1 }).expect(200);

  const query = { q: 'oak', cursor: body.document.nextCursor };
  assert.deepEqual(await listValues(employee, '/documents', 'title', query), ['Oak boards']);
});
