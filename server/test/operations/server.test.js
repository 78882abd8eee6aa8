import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import tls from 'node:tls';
import selfsigned from 'selfsigned';
import supertest from 'supertest';

import {
  createTemporaryDirectory,
  runScript,
  SERVER_PATH,
  startServerProcess,
} from '../support/childProcesses.js';
import { startTestServer } from '../support/startTestServer.js';

async function createCertificateFiles(t) {
  const directory = createTemporaryDirectory(t);
  const { cert, private: key } = await selfsigned.generate(
    [{ name: 'commonName', value: 'localhost' }],
    {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    },
  );
  const env = {
    TLS_CERT_PATH: path.join(directory, 'cert.pem'),
    TLS_KEY_PATH: path.join(directory, 'key.pem'),
  };
  writeFileSync(env.TLS_CERT_PATH, cert);
  writeFileSync(env.TLS_KEY_PATH, key);
  return { cert, env };
}

test('serves HTTPS with its own certificate', async t => {
  const { cert, env } = await createCertificateFiles(t);
  const server = await startServerProcess(t, env);

  const response = await supertest(server.url).get('/health').ca(cert);

  assert.deepEqual(response.body, { status: 'ok' });
});

test('TLS', async t => {
  const { cert, env } = await createCertificateFiles(t);
  const { hostname, port } = new URL((await startServerProcess(t, env)).url);

  async function negotiateProtocol(options) {
    const socket = tls.connect({ host: hostname, port, ca: cert, ...options });
    try {
      await once(socket, 'secureConnect');
      return socket.getProtocol();
    } finally {
      socket.destroy();
    }
  }

  for (const maxVersion of ['TLSv1.3', 'TLSv1.2']) {
    await t.test(`accepts ${maxVersion}`, async () => {
      assert.equal(await negotiateProtocol({ maxVersion }), maxVersion);
    });
  }

  for (const [description, ciphers] of [
    ['CBC', 'ECDHE-RSA-AES128-SHA256'],
    ['RSA key exchange', 'AES128-GCM-SHA256'],
  ]) {
    await t.test(`refuses ${description}`, () =>
      assert.rejects(negotiateProtocol({ maxVersion: 'TLSv1.2', ciphers }), /handshake failure/),
    );
  }
});

test('exits with one line that names an invalid setting', () => {
  const { status, stderr } = runScript(SERVER_PATH, [], { PORT: 'eighty' });

  assert.equal(status, 1);
  assert.equal(stderr, 'error: PORT=eighty is not an integer from 0 to 65535\n');
});

test('names the port when it is in use', async t => {
  const { port } = new URL((await startTestServer(t)).url);

  const { stderr } = runScript(SERVER_PATH, [], {
    PORT: port,
    DATA_DIRECTORY: createTemporaryDirectory(t),
  });

  assert.equal(stderr, `error: cannot listen on HOST=127.0.0.1 PORT=${port} (EADDRINUSE)\n`);
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`exits with code 0 on ${signal}`, async t => {
    const server = await startServerProcess(t);

    const { exitCode } = await server.stopServer(signal);

    assert.equal(exitCode, 0);
  });
}

test('finishes a running request before it exits', async t => {
  const server = await startServerProcess(t);
  const request = http.request(`${server.url}/auth/revoke`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  const stopped = server.stopServer();
  await server.waitForLogEntry('shutting down');

  const [response] = await once(request.end('{"token":"unknown"}'), 'response');

  assert.equal(response.resume().statusCode, 200);
  assert.equal((await stopped).exitCode, 0);
});

test('logs a request without its query string, headers or body', async t => {
  const server = await startServerProcess(t);
  await supertest(server.url)
    .post('/auth/activate?token=secret')
    .auth('secret', { type: 'bearer' })
    .type('form')
    .send({ password: 'secret' });

  const { logEntries } = await server.stopServer();

  assert.equal(logEntries.find(entry => entry.req).req.path, '/auth/activate');
  assert.doesNotMatch(JSON.stringify(logEntries), /secret/);
});
