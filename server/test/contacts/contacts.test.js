import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createActivity, createContact, postContact } from '../support/crm.js';
import { createCompany, getRecord, listValues, patchRecord } from '../support/records.js';

test('stores a phone number in E.164', async t => {
  const { employee } = await createTeam(t);

  assert.equal((await createContact(employee, { phone: '601 234 567' })).phone, '+48601234567');
});

for (const [field, input, code] of [
  ['name', ' ', 'required'],
  ['phone', '12', 'invalid_phone'],
  ['email', 'joanna@hotel', 'invalid_email'],
]) {
  test(`rejects the ${field} "${input}"`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postContact(employee, { [field]: input }), field, code);
  });
}

test("rejects another organisation's company", async t => {
  const { server, employee } = await createTeam(t);
  const company = await createCompany(addTeam(server).admin);

  assertFieldError(
    await postContact(employee, { companyId: company.id }),
    'companyId',
    'not_found',
  );
});

test('hides a contact from another organisation', async t => {
  const { server, employee } = await createTeam(t);
  const contact = await createContact(employee);

  assertProblem(await addTeam(server).admin.get(`/contacts/${contact.id}`), 404, 'not_found');
});

test("lists a company's contacts in Polish order across pages", async t => {
  const { employee } = await createTeam(t);
  const { id: companyId } = await createCompany(employee);
  await createContact(employee);
  for (const name of ['Żak', 'Maj', 'Łuk', 'Zych', 'Lis']) {
    await createContact(employee, { name, companyId });
  }

  const names = await listValues(employee, '/contacts', 'name', { companyId, limit: 2 });

  assert.deepEqual(names, ['Lis', 'Łuk', 'Maj', 'Zych', 'Żak']);
});

test('finds a contact by a spaced phone number', async t => {
  const { employee } = await createTeam(t);
  const { id } = await createContact(employee, { phone: '+48601234567' });

  assert.deepEqual(await listValues(employee, '/contacts', 'id', { q: '601 234' }), [id]);
});

test("refuses an edit that was made before a colleague's edit", async t => {
  const { employee, colleague } = await createTeam(t);
  const contact = await createContact(employee);
  await patchRecord(colleague, '/contacts', contact, { role: 'Buyer' }).expect(200);

  assertProblem(
    await patchRecord(employee, '/contacts', contact, { role: 'Owner' }),
    409,
    'conflict',
  );
});

test('keeps the activities of a deleted contact', async t => {
  const { employee } = await createTeam(t);
  const { id: contactId, companyId } = await createContact(employee);
  const activity = await createActivity(employee, { companyId, contactId });

  await employee.delete(`/contacts/${contactId}`).expect(204);

  assert.equal((await getRecord(employee, '/activities', activity)).contactId, null);
});
