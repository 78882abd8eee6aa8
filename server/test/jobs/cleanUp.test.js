import assert from 'node:assert/strict';
import { existsSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { deleteExpiredRows } from '../../src/jobs/deleteExpiredRows.js';
import { deletePartialUploads } from '../../src/jobs/deletePartialUploads.js';
import { deleteUnusedFiles } from '../../src/jobs/deleteUnusedFiles.js';
import { issueActivationUrl } from '../../src/modules/auth/activation.js';
import { startSession } from '../../src/modules/auth/tokens.js';
import { createUploadDirectory } from '../../src/modules/files/storage.js';
import { createTeam } from '../support/createTeam.js';
import { createDraft } from '../support/documents.js';
import { addVersion, postVersion, uploadFile } from '../support/files.js';
import { runJob } from '../support/runJob.js';
import {
  advanceClock,
  getAuthorizationCode,
  postRefresh,
  signIn,
  startServerWithAccount,
} from '../support/signIn.js';

const DAY_SECONDS = 24 * 60 * 60;
const TOKEN_TABLES = [
  'sessions',
  'access_tokens',
  'refresh_tokens',
  'authorization_codes',
  'activation_tokens',
];

/** Runs the job now, and again `dayCount` days later. */
async function runJobOverDays(server, run, dayCount) {
  await runJob(server, run);
  advanceClock(server, dayCount * DAY_SECONDS);
  await runJob(server, run);
}

test('deletes expired sessions, tokens, codes and links, over several batches', async t => {
  const server = await startServerWithAccount(t);
  const { database, clock, adminId } = server;
  for (let index = 0; index < 450; index += 1) startSession(database, adminId, clock.now());
  await getAuthorizationCode(server);
  issueActivationUrl({ database, now: clock.now(), publicUrl: server.url }, adminId);

  await runJobOverDays(server, deleteExpiredRows, 91);

  const nonEmptyTables = TOKEN_TABLES.filter(table => database.getValue(`SELECT 1 FROM ${table}`));
  assert.deepEqual(nonEmptyTables, []);
});

test('keeps the sign-in of a phone that was offline for 89 days', async t => {
  const server = await startServerWithAccount(t);
  const tokens = await signIn(server);

  await runJobOverDays(server, deleteExpiredRows, 89);

  assert.equal((await postRefresh(server, tokens)).status, 200);
});

test('keeps an upload that is attached 11 months later', async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);

  await runJobOverDays(server, deleteUnusedFiles, 335);

  await postVersion(employee, await createDraft(employee), { fileKey });
  assert.equal((await employee.get(`/files/${fileKey}`)).status, 200);
});

test('deletes an upload that no record has used for a year', async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);

  await runJobOverDays(server, deleteUnusedFiles, 367);

  assert.equal((await employee.get(`/files/${fileKey}`)).status, 404);
  assert.deepEqual(readdirSync(path.join(server.config.dataDirectory, 'files')), []);
});

test('accepts a deleted upload again under its key, as from a reopened form', async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);
  await runJobOverDays(server, deleteUnusedFiles, 367);

  await uploadFile(employee, { fileKey });

  assert.equal((await employee.get(`/files/${fileKey}`)).status, 200);
});

test("restarts an upload's year when it is sent again", async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);
  await runJobOverDays(server, deleteUnusedFiles, 365);

  await uploadFile(employee, { fileKey });
  await runJobOverDays(server, deleteUnusedFiles, 30);

  assert.equal((await employee.get(`/files/${fileKey}`)).status, 200);
});

test("counts a file's year from the deletion of its last record", async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);
  await runJob(server, deleteUnusedFiles);
  const draft = await createDraft(employee);
  await addVersion(employee, draft, { fileKey });
  await runJobOverDays(server, deleteUnusedFiles, 800);

  await employee.delete(`/documents/${draft.id}`).expect(204);
  await runJobOverDays(server, deleteUnusedFiles, 30);

  assert.equal((await employee.get(`/files/${fileKey}`)).status, 200);
});

for (const [description, idleMinutes, isKept] of [
  ['deletes an interrupted upload', 61, false],
  ['keeps a running upload', 0, true],
]) {
  test(description, async t => {
    const { server } = await createTeam(t);
    const filePath = path.join(await createUploadDirectory(server.config.dataDirectory), 'upload');
    writeFileSync(filePath, '%PDF');
    utimesSync(filePath, server.clock.now(), server.clock.now());
    advanceClock(server, idleMinutes * 60);

    await runJob(server, deletePartialUploads);

    assert.equal(existsSync(filePath), isKept);
  });
}
