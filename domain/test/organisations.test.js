import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildOrganisation, validateOrganisation } from '../src/organisations.js';

function createOrganisation(fields) {
  const input = { id: 'a', workspace: 'nowak-meble', name: 'Nowak Meble', ...fields };
  return buildOrganisation(input, { now: '2027-01-12T09:00:00.000Z' });
}

test('stores the workspace trimmed and in lower case', () => {
  assert.equal(createOrganisation({ workspace: ' Nowak-Meble ' }).workspace, 'nowak-meble');
});

for (const [field, value, code] of [
  ['workspace', 'nowak meble', 'invalid_workspace'],
  ['workspace', 'nowak@meble', 'invalid_workspace'],
  ['name', '', 'required'],
  ['currency', 'zł', 'invalid_currency'],
  ['language', 'de', 'invalid'],
  ['timeZone', 'Warsaw', 'invalid_time_zone'],
]) {
  test(`rejects ${field}=${value}`, () => {
    assert.deepEqual(validateOrganisation(createOrganisation({ [field]: value })), [
      { field, code },
    ]);
  });
}
