import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { createOpportunity } from '../support/crm.js';
import { createCompany, getRecord } from '../support/records.js';
import { deactivateUser } from '../support/users.js';

for (const [path, createRecord] of [
  ['/companies', createCompany],
  ['/opportunities', createOpportunity],
]) {
  test(`hands a deactivated user's ${path} to the successor`, async t => {
    const { admin, employee, colleague } = await createTeam(t);
    const record = await createRecord(employee);

    await deactivateUser(admin, employee, colleague);

    assert.equal((await getRecord(admin, path, record)).ownerId, colleague.id);
  });
}
