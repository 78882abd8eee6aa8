import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createDataDirectory,
  runWithDatabase,
  startServerWithAdmin,
} from '../support/dataDirectories.js';
import { createRegisteredDocument } from '../support/documents.js';
import { waitUntil } from '../support/waitUntil.js';

const KILL_COUNT = 3;
const WRITER_COUNT = 8;
const WRITES_BEFORE_KILL = 20;
const MAX_WRITES_PER_WRITER = 200;

/** Rejects when the connection breaks. */
async function registerDocuments(admin, acknowledged) {
  for (let index = 0; index < MAX_WRITES_PER_WRITER; index += 1) {
    acknowledged.push(await createRegisteredDocument(admin));
  }
}

/** Returns the documents whose registration the server acknowledged. */
async function killDuringWrites(t, dataDirectory) {
  const { server, admin } = await startServerWithAdmin(t, dataDirectory);
  const acknowledged = [];
  const writers = Promise.allSettled(
    Array.from({ length: WRITER_COUNT }, () => registerDocuments(admin, acknowledged)),
  );
  await waitUntil(() => acknowledged.length >= WRITES_BEFORE_KILL);
  await server.stopServer('SIGKILL');
  await writers;
  return acknowledged;
}

test('a server that is killed during writes', async t => {
  const dataDirectory = await createDataDirectory(t);
  const acknowledged = [];
  for (let index = 0; index < KILL_COUNT; index += 1) {
    acknowledged.push(...(await killDuringWrites(t, dataDirectory)));
  }
  const stored = runWithDatabase(dataDirectory, database =>
    database.getRows(
      'SELECT id, register_no AS registerNo FROM documents WHERE register_no IS NOT NULL',
    ),
  );

  await t.test('loses no acknowledged write', () => {
    const numbersById = new Map(stored.map(row => [row.id, row.registerNo]));

    assert.deepEqual(
      acknowledged.map(document => numbersById.get(document.id)),
      acknowledged.map(document => document.registerNo),
    );
  });

  await t.test('leaves no gap in the register numbers', () => {
    const sequences = stored.map(row => Number(row.registerNo.split('/').at(-1)));

    assert.deepEqual(
      sequences.sort((left, right) => left - right),
      stored.map((_row, index) => index + 1),
    );
  });
});
