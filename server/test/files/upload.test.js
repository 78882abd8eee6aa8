import { MAX_FILE_SIZE_BYTES } from '@parafa/domain/limits';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import { createAccessToken } from '../support/createAccessToken.js';
import { createTeam } from '../support/createTeam.js';
import { countFilesOnDisk, PDF_CONTENT, postFile, uploadFile } from '../support/files.js';
import { waitUntil } from '../support/waitUntil.js';

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const UNFINISHED_BODY =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7';

test("responds with the file's key, name, type and size", async t => {
  const { employee } = await createTeam(t);
  const fileKey = randomUUID();

  const file = await uploadFile(employee, { fileKey, partName: 'Zażółć.pdf' });

  assert.deepEqual(file, {
    fileKey,
    fileName: 'Zażółć.pdf',
    mimeType: 'application/pdf',
    sizeBytes: PDF_CONTENT.length,
  });
});

test("prefers the fileName field to the part's name", async t => {
  const { employee } = await createTeam(t);

  const file = await uploadFile(employee, { partName: 'a1b2.pdf', fileName: 'Umowa.pdf' });

  assert.equal(file.fileName, 'Umowa.pdf');
});

test('stores a repeated upload once, also in parallel', async t => {
  const { server, employee } = await createTeam(t);
  const fileKey = randomUUID();

  await Promise.all([1, 2, 3].map(() => uploadFile(employee, { fileKey })));

  assert.equal(await countFilesOnDisk(server), 1);
});

test('rejects a used key with other bytes', async t => {
  const { server, employee } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);

  const response = await postFile(employee, { fileKey, content: Buffer.from('other') });

  assertProblem(response, 409, 'id_in_use');
  assert.equal(await countFilesOnDisk(server), 1);
});

test("rejects another user's key with the same bytes", async t => {
  const { employee, colleague } = await createTeam(t);
  const { fileKey } = await uploadFile(employee);

  assertProblem(await postFile(colleague, { fileKey }), 409, 'id_in_use');
});

test('accepts exactly 25 MB', async t => {
  const { employee } = await createTeam(t);

  const file = await uploadFile(employee, { content: Buffer.alloc(MAX_FILE_SIZE_BYTES) });

  assert.equal(file.sizeBytes, MAX_FILE_SIZE_BYTES);
});

test('rejects one byte over 25 MB', async t => {
  const { server, employee } = await createTeam(t);

  const response = await postFile(employee, { content: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1) });

  assertProblem(response, 413, 'file_too_large');
  assert.equal(await countFilesOnDisk(server), 0);
});

for (const [description, options, field, code] of [
  ['an empty file', { content: Buffer.alloc(0) }, 'file', 'file_empty'],
  ['a key that is not a UUID', { fileKey: '../secret' }, 'fileKey', 'invalid'],
  ['a repeated key field', { fileKey: [randomUUID(), randomUUID()] }, 'fileKey', 'invalid'],
  ['a blank name', { fileName: ' ' }, 'fileName', 'required'],
  ['a name of 201 characters', { fileName: 'a'.repeat(201) }, 'fileName', 'name_too_long'],
  ['an unknown field', { ownerId: 'x' }, 'ownerId', 'unknown_field'],
]) {
  test(`rejects ${description} and keeps no file`, async t => {
    const { server, employee } = await createTeam(t);

    assertFieldError(await postFile(employee, options), field, code);
    assert.equal(await countFilesOnDisk(server), 0);
  });
}

test('rejects a request without the file part', async t => {
  const { employee } = await createTeam(t);

  assertFieldError(await employee.post('/files').field('fileName', 'a.pdf'), 'file', 'required');
});

test('rejects a JSON body', async t => {
  const { employee } = await createTeam(t);

  assertProblem(await employee.post('/files', { file: 'a' }), 415, 'unsupported_media_type');
});

test('rejects a multipart body without its closing boundary', async t => {
  const { server, employee } = await createTeam(t);

  const response = await employee.post('/files').type(MULTIPART_TYPE).send(UNFINISHED_BODY);

  assertProblem(response, 400, 'malformed_request');
  assert.equal(await countFilesOnDisk(server), 0);
});

test('removes the temporary file of an aborted upload', async t => {
  const { server, employee } = await createTeam(t);
  const accessToken = createAccessToken(server, employee);
  const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': MULTIPART_TYPE };
  const request = http.request(`${server.url}/files`, { method: 'POST', headers });
  request.on('error', error => assert.equal(error.code, 'ECONNRESET'));
  request.write(UNFINISHED_BODY);
  await waitUntil(async () => (await countFilesOnDisk(server)) === 1);

  request.destroy();

  await waitUntil(async () => (await countFilesOnDisk(server)) === 0);
});
