import { fromMinorUnits } from '@parafa/domain/money';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toAmountSql } from '../../src/db/jsonColumns.js';
import { openDatabase } from '../../src/db/openDatabase.js';
import { createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { listValues } from '../support/records.js';

const MAX_MINOR_UNITS = 999_999_999_999;

test('formats every amount in SQL as the domain does', t => {
  const database = openDatabase(':memory:');
  t.after(() => database.close());

  fc.assert(
    fc.property(fc.integer({ min: -MAX_MINOR_UNITS, max: MAX_MINOR_UNITS }), minorUnits => {
      const amount = database.getValue(`SELECT ${toAmountSql('@minorUnits')}`, { minorUnits });
      assert.equal(amount, fromMinorUnits(minorUnits));
    }),
    { seed: 1, numRuns: 10_000 },
  );
});

test('lists a text with JSON syntax and control characters unchanged', async t => {
  const { employee } = await createTeam(t);
  const description = '{"a":["\\\u2028\n\t\u0001 żółć 🧾"]}';
  await createDraft(employee, { description });

  assert.deepEqual(await listValues(employee, '/documents', 'description'), [description]);
});

test('lists half of an emoji as one replacement character', async t => {
  const { employee } = await createTeam(t);
  await createDraft(employee, { title: 'Receipt \ud83e' });

  assert.deepEqual(await listValues(employee, '/documents', 'title'), ['Receipt \ufffd']);
});
