import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { openDatabase } from '../../src/db/openDatabase.js';
import { createRequestValidator } from '../../src/http/createRequestValidator.js';

export const TEST_START_TIME = '2027-01-12T09:00:00.000Z';

// Compiling the OpenAPI schemas costs more than the rest of a test, so all servers share them.
const requestValidator = createRequestValidator({ validateResponses: true });

// Copying a migrated database is faster than migrating each test's own.
const migratedDatabaseImage = await serializeMigratedDatabase();

async function serializeMigratedDatabase() {
  const database = openDatabase(':memory:');
  await migrateDatabase(database);
  const image = database.connection.serialize();
  database.close();
  return image;
}

function createFixedClock() {
  let now = new Date(TEST_START_TIME);
  return {
    now: () => now,
    setNow(timestamp) {
      now = new Date(timestamp);
    },
  };
}

/** Starts a server on an in-memory database, and stops it when the test `t` ends. */
export async function startTestServer(t, configOverrides = {}) {
  const database = openDatabase(migratedDatabaseImage);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'parafa-test-'));
  const clock = createFixedClock();
  const config = {
    ...loadConfig({
      DATA_DIRECTORY: dataDirectory,
      PUBLIC_URL: 'https://parafa.example.com',
      LOG_LEVEL: 'error',
    }),
    ...configOverrides,
  };

  const { httpServer, close } = createServer({ database, clock, config, requestValidator });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  t.after(async () => {
    await close();
    database.close();
    await rm(dataDirectory, { recursive: true });
  });
  return { database, clock, config, url: `http://127.0.0.1:${httpServer.address().port}` };
}
