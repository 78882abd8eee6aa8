import { waitFor } from '@testing-library/react-native';

import { signInOnPlatform } from '../../test/app/createSignedInPlatform';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { attachPdf, createDraft } from '../../test/server/fixtures/documents';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewCompany } from '../../test/sync/changes';
import { setUpDevices } from '../../test/sync/setUpDevices';

const AFTER_ACCESS_TOKEN_EXPIRY = '2027-01-12T10:00:00Z';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function queueCompanyOffline() {
  const team = await server.createTeam();
  const device = await startDevice(team.employee);
  const change = buildNewCompany();
  device.goOffline();
  await device.save(change);
  return { ...team, device, companyId: change.entityId };
}

test('refreshes the token once for five requests that get 401 together', async () => {
  const { employee } = await server.createTeam();
  const { api } = (await startDevice(employee)).getSession();
  await server.setNow(AFTER_ACCESS_TOKEN_EXPIRY);

  const responses = await Promise.all(Array.from({ length: 5 }, () => api.get('/users/me')));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(
    (await server.listRequests()).filter(request => request.path === '/auth/refresh'),
  ).toHaveLength(1);
});

test('stays signed in when the response to a refresh is lost', async () => {
  const { device, companyId } = await queueCompanyOffline();
  await server.setNow(AFTER_ACCESS_TOKEN_EXPIRY);
  await server.addFault({ type: 'drop', pathPrefix: '/auth/refresh' });

  await device.goOnline();
  await device.syncNow();

  expect(device.getConfirmedRecord('company', companyId)).toBeDefined();
});

test('keeps the queue when the session expires, and sends it after the next sign-in', async () => {
  const { device, employee, companyId } = await queueCompanyOffline();
  await server.setNow('2029-01-01T00:00:00Z');
  device.platform.network.setOnline(true);
  await waitFor(() =>
    expect(device.getSessionState()).toEqual({ status: 'signedOut', isExpired: true }),
  );

  await device.signIn(employee);

  expect(device.getConfirmedRecord('company', companyId)).toBeDefined();
});

async function switchUserWithQueuedCompany() {
  const setup = await queueCompanyOffline();
  await setup.device.signOut();
  setup.device.platform.network.setOnline(true);
  await setup.device.signIn(setup.colleague);
  return setup;
}

test("does not show a user's queue to the next user", async () => {
  const { device, companyId } = await switchUserWithQueuedCompany();

  expect(device.getRecord('company', companyId)).toBeUndefined();
});

test("does not send a user's queue as the next user", async () => {
  const { colleague } = await switchUserWithQueuedCompany();

  expect((await colleague.api.get('/companies')).items).toEqual([]);
});

test("sends a user's queue when they return after another user", async () => {
  const { device, employee, companyId } = await switchUserWithQueuedCompany();
  await device.signOut();

  await device.signIn(employee);

  expect(device.getConfirmedRecord('company', companyId)).toMatchObject({ ownerId: employee.id });
});

test('removes tokens, cache and downloads on sign-out', async () => {
  const { employee } = await server.createTeam();
  const document = await attachPdf(employee, await createDraft(employee));
  const device = await startDevice(employee);
  await device.getSession().sync.getLocalUri(document.versions[0]);

  await device.signOut();

  const { secureStore, storage, files } = device.platform;
  expect([await secureStore.getAllKeys(), await storage.getAllKeys(), files.listUris()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('does not exchange a code that another server issued', async () => {
  const { employee } = await server.createTeam();
  const platform = createTestPlatform({ apiBaseUrl: 'http://127.0.0.1:1' });
  const { open } = platform.authSession;
  platform.authSession.open = url => open(url.replace('http://127.0.0.1:1', server.url));

  await expect(signInOnPlatform(platform, employee)).rejects.toThrow(`iss=${server.url}`);
});

test('removes the credentials after the cache, so that an interrupted sign-out orphans no record', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const { storage, secureStore } = device.platform;
  const multiRemove = jest.spyOn(storage, 'multiRemove');
  const removeItem = jest.spyOn(secureStore, 'removeItem');

  await device.signOut();

  expect(removeItem.mock.invocationCallOrder[0]).toBeGreaterThan(
    multiRemove.mock.invocationCallOrder[0],
  );
});
