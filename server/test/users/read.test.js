import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';
import { getRecord } from '../support/records.js';
import { pullChanges } from '../support/sync.js';

for (const role of ['employee', 'admin']) {
  test(`shows the employee's e-mail address to the ${role}`, async t => {
    const team = await createTeam(t);

    const { email } = await getRecord(team[role], '/users', team.employee);

    assert.equal(email, team.employee.email);
  });
}

for (const [description, readUsers] of [
  ['the record', (client, user) => getRecord(client, '/users', user)],
  ['the list', async client => (await client.get('/users').expect(200)).body],
  ['a snapshot', client => pullChanges(client)],
]) {
  test(`hides an employee's e-mail address from their manager in ${description}`, async t => {
    const { approver, employee } = await createTeam(t);

    const text = JSON.stringify(await readUsers(approver, employee));

    assert.equal(text.includes(employee.email), false);
  });
}
