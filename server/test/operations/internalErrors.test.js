import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import pino from 'pino';
import supertest from 'supertest';

import { loadConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { openDatabase } from '../../src/db/openDatabase.js';
import { createTemporaryDirectory } from '../support/childProcesses.js';

/** Every query fails, because the database has no tables. */
async function startUnmigratedServer(t) {
  const logStream = new PassThrough();
  const { httpServer, close } = createServer({
    database: openDatabase(':memory:'),
    clock: { now: () => new Date(0) },
    config: loadConfig({ DATA_DIRECTORY: createTemporaryDirectory(t) }),
    logger: pino(logStream),
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  t.after(close);
  return { client: supertest(httpServer), logStream };
}

test('logs the cause of a 500', async t => {
  const { client, logStream } = await startUnmigratedServer(t);

  await client.post('/auth/refresh').send({ refresh_token: 'token' }).expect(500);

  const [line] = await once(logStream, 'data');
  assert.match(JSON.parse(line).err.message, /no such table/);
});

test('shows an error page without the cause when a hosted page fails', async t => {
  const { client } = await startUnmigratedServer(t);

  const response = await client.get('/auth/activate?token=token&ui_locales=en').expect(500);

  assert.match(response.text, /Something went wrong/);
  assert.doesNotMatch(response.text, /no such table/);
});
