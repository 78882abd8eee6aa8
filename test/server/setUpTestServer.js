import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createHttpClient } from './createHttpClient';
import { createUserApi } from './createUserApi';

const ENTRY_PATH = path.resolve(__dirname, '../../dev/server/runFakeServer.mjs');

function waitForUrl(child) {
  return new Promise((resolve, reject) => {
    child.once('message', message => resolve(message.url));
    child.once('error', reject);
    child.once('exit', code => reject(new Error(`${ENTRY_PATH} exited with code=${code}`)));
  });
}

async function createTeam(client) {
  const { workspace, orgId, users } = await client.post('/dev/teams');
  const members = Object.entries(users).map(([key, user]) => [
    key,
    { ...user, api: createUserApi(client, user.id) },
  ]);
  return { workspace, orgId, ...Object.fromEntries(members) };
}

/**
 * Call it at the top of a test file. It runs one in-memory server for the file, and resets its
 * faults, clock and request log before each test. Each test isolates its data with `createTeam`.
 */
export function setUpTestServer() {
  let child;
  let client;

  const server = {
    url: null,
    /** A new organisation: `admin`, `approver`, their report `employee`, and `colleague` with no manager. */
    createTeam: () => createTeam(client),
    setNow: now => client.put('/dev/clock', { now }),
    /** @param {import('../../dev/server/control/createFaultInjector.mjs').Fault} fault */
    addFault: fault => client.post('/dev/faults', fault),
    clearFaults: () => client.delete('/dev/faults'),
    releaseResponses: () => client.post('/dev/faults/release', {}),
    /** @returns {Promise<{ method: string, path: string, idempotencyKey: string | null }[]>} */
    listRequests: () => client.get('/dev/requests'),
    clearRequests: () => client.delete('/dev/requests'),
  };

  beforeAll(async () => {
    child = fork(ENTRY_PATH, { execArgv: [] });
    server.url = await waitForUrl(child);
    client = createHttpClient(server.url);
  });

  beforeEach(() =>
    Promise.all([server.clearFaults(), server.clearRequests(), client.delete('/dev/clock')]),
  );

  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
