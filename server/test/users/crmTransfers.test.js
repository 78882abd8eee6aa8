import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { createCompany, getRecord } from '../support/records.js';

for (const [path, createRecord] of [
  ['/companies', createCompany],
  ['/opportunities', createOpportunity],
]) {
  test(`hands a deactivated user's ${path} to the successor`, async t => {
    const { admin, employee, colleague } = await createTeam(t);
    const record = await createRecord(employee);

    await admin.post(`/users/${employee.id}/deactivate`, { successorId: colleague.id }).expect(200);

    assert.equal((await getRecord(admin, path, record)).ownerId, colleague.id);
  });
}
