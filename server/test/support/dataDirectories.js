import supertest from 'supertest';

import {
  CLI_PATH,
  createTemporaryDirectory,
  runScript,
  startServerProcess,
} from './childProcesses.js';
import { ORGANISATION_INPUT, PASSWORD, signIn } from './signIn.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { openDatabaseInDirectory } from '../../src/db/openDatabaseInDirectory.js';
import { hashPassword, setPasswordHash } from '../../src/modules/auth/passwords.js';
import { createOrganisation } from '../../src/modules/organisations/service.js';

export function runWithDatabase(dataDirectory, operation) {
  const database = openDatabaseInDirectory(dataDirectory);
  try {
    return operation(database);
  } finally {
    database.close();
  }
}

/** A data directory with one organisation, whose admin has `EMAIL` and `PASSWORD`. */
export async function createDataDirectory(t) {
  const dataDirectory = createTemporaryDirectory(t);
  const database = openDatabaseInDirectory(dataDirectory);
  await migrateDatabase(database);
  const { adminId } = createOrganisation({ database, now: new Date() }, ORGANISATION_INPUT);
  setPasswordHash(database, adminId, await hashPassword(PASSWORD));
  database.close();
  return dataDirectory;
}

export function runCli(dataDirectory, ...args) {
  return runScript(CLI_PATH, args, { DATA_DIRECTORY: dataDirectory });
}

/** Starts the production entry on `dataDirectory`, with a client that is signed in as its admin. */
export async function startServerWithAdmin(t, dataDirectory) {
  const server = await startServerProcess(t, { DATA_DIRECTORY: dataDirectory });
  const tokens = await signIn(server);
  const sendRequest = (method, url) =>
    supertest(server.url)[method](url).auth(tokens.access_token, { type: 'bearer' });
  const admin = {
    get: (url, query = {}) => sendRequest('get', url).query(query),
    post: (url, body) => sendRequest('post', url).send(body),
  };
  return { server, admin };
}
