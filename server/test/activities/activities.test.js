import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { createActivity, createContact, postActivity } from '../support/crm.js';
import { createCompany, listValues, patchRecord } from '../support/records.js';

test('stores the time in UTC', async t => {
  const { employee } = await createTeam(t);

  const activity = await createActivity(employee, { at: '2027-01-08T10:00:00+01:00' });

  assert.equal(activity.at, '2027-01-08T09:00:00.000Z');
});

test('rejects an empty body', async t => {
  const { employee } = await createTeam(t);

  assertFieldError(await postActivity(employee, { body: ' ' }), 'body', 'required');
});

test("rejects another company's contact", async t => {
  const { employee } = await createTeam(t);
  const contact = await createContact(employee);

  assertFieldError(
    await postActivity(employee, { contactId: contact.id }),
    'contactId',
    'not_found',
  );
});

test('accepts a corrected body after the contact has moved to another company', async t => {
  const { employee } = await createTeam(t);
  const contact = await createContact(employee);
  const activity = await createActivity(employee, {
    companyId: contact.companyId,
    contactId: contact.id,
  });
  const company = await createCompany(employee);
  await patchRecord(employee, '/contacts', contact, { companyId: company.id }).expect(200);

  const { body } = await patchRecord(employee, '/activities', activity, { body: 'Oak' });

  assert.equal(body.body, 'Oak');
});

test("lists a company's activities for a colleague", async t => {
  const { employee, colleague } = await createTeam(t);
  const { id, companyId } = await createActivity(employee);
  await createActivity(employee);

  assert.deepEqual(await listValues(colleague, '/activities', 'id', { companyId }), [id]);
});

test('lets nobody but the author change an activity', async t => {
  const { employee, admin } = await createTeam(t);
  const activity = await createActivity(employee);

  assertProblem(
    await patchRecord(admin, '/activities', activity, { body: 'Oak' }),
    403,
    'forbidden',
  );
});

for (const [role, status] of [
  ['employee', 204],
  ['admin', 403],
]) {
  test(`answers ${status} when the ${role} deletes the employee's activity`, async t => {
    const team = await createTeam(t);
    const activity = await createActivity(team.employee);

    assert.equal((await team[role].delete(`/activities/${activity.id}`)).status, status);
  });
}
