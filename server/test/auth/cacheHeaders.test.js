import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTeam } from '../support/createTeam.js';

test('forbids caching of an API response', async t => {
  const { employee } = await createTeam(t);

  const response = await employee.get('/documents');

  assert.equal(response.headers['cache-control'], 'no-store');
});
