import { once } from 'node:events';
import pino from 'pino';

import { ConfigError, loadConfig } from './config.js';
import { createServer } from './createServer.js';
import { lockDataDirectory } from './db/lockDataDirectory.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { openDatabaseInDirectory } from './db/openDatabaseInDirectory.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

async function listenOnAddress(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigError(`cannot listen on HOST=${host} PORT=${port} (${error.code})`);
  }
}

/** Lets running requests finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
async function drainServer({ httpServer, close }) {
  // A keep-alive connection stays open after its last response.
  setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS).unref();
  setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await close();
}

async function runServer() {
  const config = loadConfig(process.env);
  const logger = pino({ level: config.logLevel }, pino.destination({ sync: false }));
  const unlockDataDirectory = lockDataDirectory(config.dataDirectory);
  const database = openDatabaseInDirectory(config.dataDirectory);
  const migrations = await migrateDatabase(database);
  if (migrations.length > 0) logger.info({ migrations }, 'applied migrations');

  const server = createServer({ database, clock: { now: () => new Date() }, config, logger });
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await listenOnAddress(server.httpServer, config);
  const { address, port } = server.httpServer.address();
  logger.info({ address, port, publicUrl: config.publicUrl }, 'listening');
  server.startJobs();

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  await drainServer(server);
  database.close();
  unlockDataDirectory();
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
