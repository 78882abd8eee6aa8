import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createTeam } from '../support/createTeam.js';
import { pullChangesAfter } from '../support/sync.js';

function patchOrganisation(client, fields) {
  return client.patch('/organisation', { baseUpdatedAt: '2100-01-01T00:00:00Z', ...fields });
}

test('sends the changed name, currency and time zone to other users', async t => {
  const { admin, employee } = await createTeam(t);
  const fields = { name: 'Nowak Meble', currency: 'EUR', timeZone: 'Europe/Berlin' };

  const [{ record }] = await pullChangesAfter(employee, () =>
    patchOrganisation(admin, fields).expect(200),
  );

  assert.deepEqual(record, { ...record, ...fields });
});

test('lets only an admin change the organisation', async t => {
  const { approver } = await createTeam(t);

  assertProblem(await patchOrganisation(approver, { name: 'Mine' }), 403, 'forbidden');
});

test('rejects an unknown time zone', async t => {
  const { admin } = await createTeam(t);

  const response = await patchOrganisation(admin, { timeZone: 'Europe/Radom' });

  assertFieldError(response, 'timeZone', 'invalid_time_zone');
});

test('rejects a change from a stale base', async t => {
  const { admin } = await createTeam(t);
  await patchOrganisation(admin, { name: 'First' }).expect(200);

  const response = await patchOrganisation(admin, {
    name: 'Second',
    baseUpdatedAt: '2020-01-01T00:00:00Z',
  });

  assertProblem(response, 409, 'conflict');
});
