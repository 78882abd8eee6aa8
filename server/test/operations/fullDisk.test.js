import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import supertest from 'supertest';

import { assertProblem } from '../support/assertions.js';
import { createAccessToken } from '../support/createAccessToken.js';
import { addTeam } from '../support/createTeam.js';
import { createDraft, postDocument } from '../support/documents.js';
import { postFile } from '../support/files.js';
import { startTestServer } from '../support/startTestServer.js';

const LONG_DESCRIPTION = 'x'.repeat(10_000);

/** The client keeps one access token, because a full database cannot issue another. */
async function startServerWithClient(t) {
  const server = await startTestServer(t, { logLevel: 'silent' });
  const accessToken = createAccessToken(server, addTeam(server).employee);
  const agent = supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
  return {
    server,
    client: { get: url => agent.get(url), post: (url, body) => agent.post(url).send(body) },
  };
}

function setFreePageCount({ database: { connection } }, freePageCount) {
  connection.exec('VACUUM');
  const pageCount = connection.pragma('page_count', { simple: true });
  connection.pragma(`max_page_count = ${pageCount + freePageCount}`);
}

/** Each new file is created, and then fails on its first write. */
function failFileWrites(t) {
  const { createWriteStream, open, close } = fs;
  const error = Object.assign(new Error('no space left on device'), {
    code: 'ENOSPC',
    syscall: 'write',
  });
  const failWrite = (...parameters) => parameters.at(-1)(error);
  return t.mock.method(fs, 'createWriteStream', filePath =>
    createWriteStream(filePath, { fs: { open, close, write: failWrite } }),
  );
}

test('answers 507 when the database is full', async t => {
  const { server, client } = await startServerWithClient(t);
  setFreePageCount(server, 0);

  const response = await postDocument(client, { description: LONG_DESCRIPTION });

  assertProblem(response, 507, 'storage_full');
});

test('stores no part of a write that fills the database', async t => {
  const { server, client } = await startServerWithClient(t);
  const id = randomUUID();
  setFreePageCount(server, 0);

  await postDocument(client, { id, description: LONG_DESCRIPTION }).expect(507);

  assert.equal((await client.get(`/documents/${id}`)).status, 404);
  assert.equal(server.database.connection.pragma('integrity_check', { simple: true }), 'ok');
});

test('keeps answering reads after a write failed on a full database', async t => {
  const { server, client } = await startServerWithClient(t);
  const draft = await createDraft(client);
  setFreePageCount(server, 0);
  await postDocument(client, { description: LONG_DESCRIPTION }).expect(507);

  const response = await client.get('/documents');

  assert.deepEqual(response.body.items, [draft]);
});

test('applies a write under the same Idempotency-Key once there is space', async t => {
  const { server, client } = await startServerWithClient(t);
  const fields = { id: randomUUID(), description: LONG_DESCRIPTION };
  setFreePageCount(server, 0);
  await postDocument(client, fields).set('Idempotency-Key', 'change-1').expect(507);
  setFreePageCount(server, 1000);

  const response = await postDocument(client, fields).set('Idempotency-Key', 'change-1');

  assert.equal(response.body.description, LONG_DESCRIPTION);
});

test('answers 507 when an upload fills the disk', async t => {
  const { client } = await startServerWithClient(t);
  failFileWrites(t);

  assertProblem(await postFile(client), 507, 'storage_full');
});

test('leaves no partial file of an upload that fills the disk', async t => {
  const { server, client } = await startServerWithClient(t);
  failFileWrites(t);

  await postFile(client, { content: Buffer.alloc(1_000_000) }).expect(507);

  assert.deepEqual(fs.readdirSync(path.join(server.config.dataDirectory, 'uploads')), []);
});

test('stores an upload under the same fileKey once there is space', async t => {
  const { client } = await startServerWithClient(t);
  const fileKey = randomUUID();
  const fault = failFileWrites(t);
  await postFile(client, { fileKey }).expect(507);
  fault.mock.restore();

  assert.equal((await postFile(client, { fileKey })).status, 201);
});
