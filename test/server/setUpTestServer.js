import { createHttpClient } from './createHttpClient';
import { createUserApi } from './createUserApi';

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
  const { startServer, stopServer } = globalThis.fakeServerProcess;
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
    server.url = (await startServer()).url;
    client = createHttpClient(server.url);
  });

  beforeEach(() =>
    Promise.all([server.clearFaults(), server.clearRequests(), client.delete('/dev/clock')]),
  );

  afterAll(stopServer);

  return server;
}
