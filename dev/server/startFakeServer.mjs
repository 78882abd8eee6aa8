import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFixtureRoutes } from './control/createFixtureRoutes.mjs';
import { listenWithDevMiddleware } from './listenWithDevMiddleware.mjs';
import { hashTestPassword } from './seedOrganisation.mjs';
import { loadConfig } from '../../server/src/config.js';
import { migrateDatabase } from '../../server/src/db/migrateDatabase.js';
import { openDatabase } from '../../server/src/db/openDatabase.js';

const DEFAULT_NOW = new Date('2027-01-12T09:00:00Z');
const HOST = '127.0.0.1';

function createSettableClock(initialNow) {
  let fixedNow = initialNow;
  return {
    now: () => fixedNow ?? new Date(),
    setNow(date) {
      fixedNow = date;
    },
    resetNow() {
      fixedNow = initialNow;
    },
  };
}

/**
 * The real server on an in-memory database and a free loopback port, with the `/dev` routes.
 *
 * @param {object} [options]
 * @param {Date | null} [options.initialNow] Null follows the system clock.
 * @param {string[]} [options.previewOrigins]
 * @param {import('express').RequestHandler[]} [options.requestValidator]
 * @param {({ database, dataDirectory, now }) => Promise<void>} [options.seed]
 */
export async function startFakeServer({
  initialNow = DEFAULT_NOW,
  previewOrigins = [],
  requestValidator,
  seed,
} = {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'parafa-fake-'));
  const database = openDatabase(':memory:');
  const clock = createSettableClock(initialNow);
  await migrateDatabase(database);
  await seed?.({ database, dataDirectory, now: clock.now() });

  const server = await listenWithDevMiddleware({
    database,
    clock,
    config: loadConfig({
      DATA_DIRECTORY: dataDirectory,
      RATE_LIMIT_PER_MINUTE: '1000000',
      LOG_LEVEL: 'error',
    }),
    previewOrigins,
    requestValidator,
    fixtureRoutes: createFixtureRoutes({ database, clock, passwordHash: await hashTestPassword() }),
    port: 0,
    host: HOST,
  });

  async function stop() {
    await server.stop();
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return { url: `http://${HOST}:${server.port}`, stop };
}
