import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

import { createAccessToken } from './createAccessToken.js';
import { startTestServer } from './startTestServer.js';
import { insertOrganisation } from '../../src/modules/organisations/repository.js';
import { insertUser } from '../../src/modules/users/repository.js';
import { createContext } from '../../src/records/createContext.js';
import { logWrite } from '../../src/records/logWrite.js';

/** Each request has a new access token, so that a test can move the clock freely. */
function createClient(server, user) {
  function sendRequest(method, path) {
    const accessToken = createAccessToken(server, user);
    return supertest(server.url)[method](path).auth(accessToken, { type: 'bearer' });
  }
  return {
    ...user,
    get: (path, query = {}) => sendRequest('get', path).query(query),
    post: (path, body) => sendRequest('post', path).send(body),
    patch: (path, body) => sendRequest('patch', path).send(body),
    delete: path => sendRequest('delete', path),
  };
}

export function addUser(server, fields) {
  const { database, clock } = server;
  const id = randomUUID();
  const user = {
    id,
    email: `${id}@example.com`,
    displayName: 'Test User',
    role: 'employee',
    managerId: null,
    ...fields,
  };
  insertUser(database, { ...user, createdAt: clock.now().toISOString() });
  logWrite(createContext({ database, user, now: clock.now() }), {
    entity: 'user',
    id,
    action: 'create',
  });
  return createClient(server, user);
}

/** An organisation where `approver` manages `employee`, and `colleague` has no manager. */
export function addTeam(server) {
  const orgId = randomUUID();
  insertOrganisation(server.database, {
    id: orgId,
    workspace: orgId,
    name: 'Test',
    currency: 'PLN',
    language: 'pl',
    timeZone: 'Europe/Warsaw',
    createdAt: server.clock.now().toISOString(),
  });
  const admin = addUser(server, { orgId, role: 'admin' });
  const approver = addUser(server, { orgId, role: 'approver' });
  const employee = addUser(server, { orgId, managerId: approver.id });
  const colleague = addUser(server, { orgId });
  return { orgId, admin, approver, employee, colleague };
}

export async function createTeam(t) {
  const server = await startTestServer(t);
  return { server, ...addTeam(server) };
}

export function addAccountant({ server, orgId }) {
  return addUser(server, { orgId, canManageFinance: true });
}
