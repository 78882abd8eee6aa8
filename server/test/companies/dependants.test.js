import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createActivity, createContact, createOpportunity } from '../support/crm.js';
import { createDraft } from '../support/documents.js';
import { createCompany, listValues, patchRecord } from '../support/records.js';
import { pullChangesAfter } from '../support/sync.js';

test('deletes a company that nothing uses', async t => {
  const { employee, colleague } = await createTeam(t);
  const company = await createCompany(employee);

  await colleague.delete(`/companies/${company.id}`).expect(204);

  assert.deepEqual(await listValues(employee, '/companies', 'id', { q: company.name }), []);
});

for (const [description, createUse] of [
  ['a contact', (client, companyId) => createContact(client, { companyId })],
  ['an opportunity', (client, companyId) => createOpportunity(client, { companyId })],
  ['an activity', (client, companyId) => createActivity(client, { companyId })],
  ['a draft', (client, counterpartyId) => createDraft(client, { counterpartyId })],
]) {
  test(`archives instead of deleting a company that has ${description}`, async t => {
    const { employee, colleague } = await createTeam(t);
    const company = await createCompany(employee);
    await createUse(employee, company.id);

    const { body } = await colleague.delete(`/companies/${company.id}`).expect(200);

    assert.equal(body.active, false);
  });
}

test('restores an archived company', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createCompany(employee);
  await employee.post(`/companies/${id}/archive`).expect(200);

  await employee.post(`/companies/${id}/unarchive`).expect(200);

  assert.deepEqual(await listValues(employee, '/companies', 'id', { active: true }), [id]);
});

for (const [entity, path, createRecord] of [
  ['contact', '/contacts', createContact],
  ['opportunity', '/opportunities', createOpportunity],
]) {
  test(`syncs the ${entity} of a renamed company`, async t => {
    const { employee } = await createTeam(t);
    const company = await createCompany(employee);
    const { id } = await createRecord(employee, { companyId: company.id });

    const changes = await pullChangesAfter(employee, () =>
      patchRecord(employee, '/companies', company, { name: 'Łódź Meble' }).expect(200),
    );

    assert.equal(changes.find(change => change.id === id).record.companyName, 'Łódź Meble');
  });

  test(`finds the ${entity} of a renamed company by the new name`, async t => {
    const { employee } = await createTeam(t);
    const company = await createCompany(employee);
    const { id } = await createRecord(employee, { companyId: company.id });

    await patchRecord(employee, '/companies', company, { name: 'Łódź Meble' }).expect(200);

    assert.deepEqual(await listValues(employee, path, 'id', { q: 'lodz' }), [id]);
  });
}
