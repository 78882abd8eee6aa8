import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { seedOrganisation } from './seedOrganisation.mjs';
import { loadConfig } from '../../server/src/config.js';
import { createServer } from '../../server/src/createServer.js';
import { migrateDatabase } from '../../server/src/db/migrateDatabase.js';
import { openDatabase } from '../../server/src/db/openDatabase.js';
import { FILES_DIRECTORY_NAME } from '../../server/src/modules/files/storage.js';
import { createContext } from '../../server/src/records/createContext.js';

const START_TIME_MS = Date.parse('2027-01-12T09:00:00Z');

/** Refuses sockets, because a `changed` event would start a sync at a time that no seed determines. */
async function listenWithoutSockets(httpServer) {
  const listener = http.createServer((request, response) =>
    httpServer.emit('request', request, response),
  );
  listener.keepAliveTimeout = 0;
  listener.on('upgrade', (_request, socket) => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return listener;
}

/** The real server on loopback and an in-memory database. All runs of a process share it. */
export async function startServer() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'parafa-property-'));
  const config = loadConfig({
    DATA_DIRECTORY: dataDirectory,
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  let nowMs = START_TIME_MS;
  const clock = { now: () => new Date(nowMs) };
  const database = openDatabase(':memory:');

  function createUserContext(id) {
    const sql = `SELECT id, org_id AS orgId, role, manager_id AS managerId,
      can_manage_finance AS canManageFinance FROM users WHERE id = @id`;
    return createContext({ database, user: database.getRow(sql, { id }), now: clock.now() });
  }

  /** @param {Buffer} image From `database.connection.serialize()`. */
  function loadDatabaseImage(image) {
    database.close();
    Object.assign(database, openDatabase(image));
  }

  await migrateDatabase(database);
  seedOrganisation({ database, clock, createUserContext });
  const seededImage = database.connection.serialize();
  const listener = await listenWithoutSockets(createServer({ database, clock, config }).httpServer);

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    database,
    clock,
    createUserContext,
    loadDatabaseImage,
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    async resetData() {
      nowMs = START_TIME_MS;
      loadDatabaseImage(seededImage);
      await rm(path.join(dataDirectory, FILES_DIRECTORY_NAME), { recursive: true, force: true });
    },
    async close() {
      listener.closeAllConnections();
      listener.close();
      database.close();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
