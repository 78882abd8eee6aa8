import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createTestPlatform } from './createTestPlatform';

const REDIRECT_URL = 'app.parafa.mobile:/auth/callback?code=abc';

let server;
let baseUrl;

async function handleRequest(request, response) {
  const body = await text(request);
  if (body === 'state=xyz&email=anna%40example.pl&password=correct') {
    response.writeHead(303, { Location: REDIRECT_URL });
  }
  response.end(JSON.stringify({ contentType: request.headers['content-type'], body }));
}

beforeAll(async () => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function createPdfFile(files) {
  return files.createCacheFile({
    fileName: 'Zażółć.pdf',
    mimeType: 'application/pdf',
    bytes: '%PDF-1.7',
  });
}

test('uploads the fields and then the file as multipart', async () => {
  const { files, httpOptions } = createTestPlatform();
  const body = await files.createUploadBody(createPdfFile(files), { fileKey: 'key-1' });

  const { data } = await axios.create(httpOptions).post(baseUrl, body, { onUploadProgress() {} });

  expect(data.contentType).toMatch(/^multipart\/form-data; boundary=/);
  expect(data.body).toMatch(/name="fileKey".*key-1.*filename="Zażółć.pdf".*%PDF-1.7/s);
});

test('fails a request with a network error while offline', async () => {
  const { network, httpOptions } = createTestPlatform();
  network.setOnline(false);

  await expect(axios.get(baseUrl, httpOptions)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('returns the redirect URL when the server accepts the credentials', async () => {
  const { authSession } = createTestPlatform();
  authSession.setCredentials({ email: 'anna@example.pl', password: 'correct' });

  expect(await authSession.open(`${baseUrl}/auth/authorize?state=xyz`)).toBe(REDIRECT_URL);
});

test('returns null when the server rejects the credentials', async () => {
  const { authSession } = createTestPlatform();
  authSession.setCredentials({ email: 'anna@example.pl', password: 'wrong' });

  expect(await authSession.open(`${baseUrl}/auth/authorize?state=xyz`)).toBeNull();
});

test('keeps only the outbox when the cache is purged', async () => {
  const { files } = createTestPlatform();
  const outboxUri = await files.outbox.copyFile('key-1/a.pdf', createPdfFile(files).uri);
  await files.downloads.writeFile('key-2/b.pdf', new Uint8Array([1]));

  files.purgeCache();

  expect(files.listUris()).toEqual([outboxUri]);
});
