import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertProblem } from '../support/assertions.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { createDraft, createRegisteredDocument } from '../support/documents.js';
import { addVersion, PDF_CONTENT, uploadFile } from '../support/files.js';

function downloadFile(client, { fileKey }) {
  return client.get(`/files/${fileKey}`).responseType('blob');
}

test('gives the uploader the same bytes', async t => {
  const { employee } = await createTeam(t);

  const response = await downloadFile(employee, await uploadFile(employee));

  assert.deepEqual(response.body, PDF_CONTENT);
});

for (const mimeType of ['text/html', 'image/svg+xml', 'application/json']) {
  test(`sends ${mimeType} as an attachment with nosniff`, async t => {
    const { employee } = await createTeam(t);

    const { headers } = await downloadFile(employee, await uploadFile(employee, { mimeType }));

    assert.equal(headers['content-type'], mimeType);
    assert.match(headers['content-disposition'], /^attachment;/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
  });
}

for (const fileName of ['Zażółć.pdf', 'Zamówienie.pdf']) {
  test(`encodes the name ${fileName} as UTF-8`, async t => {
    const { employee } = await createTeam(t);

    const { headers } = await downloadFile(employee, await uploadFile(employee, { fileName }));

    const [, encodedName] = /filename\*=UTF-8''(\S+)/.exec(headers['content-disposition']);
    assert.equal(decodeURIComponent(encodedName), fileName);
  });
}

test('keeps line breaks, quotes and path separators in a name out of the header', async t => {
  const { employee } = await createTeam(t);
  const file = await uploadFile(employee, { fileName: '../a"\r\nX-Extra: 1\0.pdf' });

  const { headers } = await downloadFile(employee, file);

  assert.equal(headers['content-disposition'], 'attachment; filename=".._a\\"__X-Extra: 1_.pdf"');
});

test('replaces an invalid MIME type', async t => {
  const { employee } = await createTeam(t);

  const { headers } = await downloadFile(employee, await uploadFile(employee, { mimeType: '*/*' }));

  assert.equal(headers['content-type'], 'application/octet-stream');
});

test('gives the file to a reader of its document', async t => {
  const { employee, approver } = await createTeam(t);
  const version = await addVersion(employee, await createRegisteredDocument(employee));

  assert.equal((await downloadFile(approver, version)).status, 200);
});

test('hides the file from those who may not read its document', async t => {
  const { server, employee, colleague } = await createTeam(t);
  const version = await addVersion(employee, await createRegisteredDocument(employee));

  assert.equal((await downloadFile(colleague, version)).status, 404);
  assert.equal((await downloadFile(addTeam(server).admin, version)).status, 404);
});

test("hides a draft's file from an admin", async t => {
  const { employee, admin } = await createTeam(t);
  const version = await addVersion(employee, await createDraft(employee));

  assert.equal((await downloadFile(admin, version)).status, 404);
});

test('responds 404 to an unknown key', async t => {
  const { employee } = await createTeam(t);

  assertProblem(await employee.get(`/files/${randomUUID()}`), 404, 'not_found');
});
