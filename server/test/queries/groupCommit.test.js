import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from '../../src/db/openDatabase.js';

function createFixture(t) {
  const database = openDatabase(':memory:');
  t.after(() => database.close());
  database.execute('CREATE TABLE notes (title TEXT)');
  return {
    database,
    insertNote: title => database.execute('INSERT INTO notes VALUES (@title)', { title }),
    listTitles: () => database.getValues('SELECT title FROM notes'),
  };
}

test('resolves each write of a group with its own result', async t => {
  const { database } = createFixture(t);

  const results = await Promise.all([
    database.commitInGroup(() => 'first'),
    database.commitInGroup(() => 'second'),
  ]);

  assert.deepEqual(results, ['first', 'second']);
});

test('stores the other writes of a group once when one of them throws', async t => {
  const { database, insertNote, listTitles } = createFixture(t);

  const outcomes = await Promise.allSettled([
    database.commitInGroup(() => insertNote('before')),
    database.commitInGroup(() => {
      insertNote('failed');
      throw new Error('the operation failed');
    }),
    database.commitInGroup(() => insertNote('after')),
  ]);

  assert.deepEqual(
    outcomes.map(outcome => outcome.status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(listTitles(), ['before', 'after']);
});
