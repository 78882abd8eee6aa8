import { createCompany } from '../../test/server/fixtures/companies';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewCompany } from '../../test/sync/changes';
import { setUpDevices } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function listKeys(device, prefix) {
  return (await device.platform.storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function queueTwoCompanies() {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  device.goOffline();
  await device.save(buildNewCompany());
  await device.save(buildNewCompany());
  return { device, employee };
}

test('opens the cached records after a restart without a connection', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  const device = await startDevice(employee);
  device.goOffline();

  await device.restart();

  expect(device.getRecord('company', company.id)).toEqual(company);
});

test('writes only the chunk of a changed record', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const multiSet = jest.spyOn(device.platform.storage, 'multiSet');

  await createCompany(employee);
  await device.syncNow();

  expect(multiSet.mock.calls).toEqual([
    [[[expect.stringContaining(':company:'), expect.any(String)]]],
  ]);
});

test('syncs pending changes when the cache is corrupt', async () => {
  const { device, employee } = await queueTwoCompanies();
  await device.close();
  const [chunkKey] = await listKeys(device, 'cache-chunk:');
  await device.platform.storage.setItem(chunkKey, '[{"id":');
  await device.restart();

  await device.goOnline();

  expect((await employee.api.get('/companies')).items).toHaveLength(2);
});

test('syncs pending changes when the cache cannot be written', async () => {
  const { device, employee } = await queueTwoCompanies();
  device.platform.storage.setWriteFilter(key => !key.startsWith('cache-'));

  await device.goOnline();

  expect((await employee.api.get('/companies')).items).toHaveLength(2);
});

test('leaves no cursor behind records that could not be written', async () => {
  const { device } = await queueTwoCompanies();
  device.platform.storage.setWriteFilter(key => !key.startsWith('cache-chunk:'));

  await device.goOnline();

  expect(await listKeys(device, 'cache-header:')).toEqual([]);
});

test('rejects a save that cannot be written, and shows nothing of it', async () => {
  const { device } = await queueTwoCompanies();
  const change = buildNewCompany();
  device.platform.storage.setWriteFilter(() => false);

  await expect(device.save(change)).rejects.toThrow('storage is full');

  expect(device.getRecord('company', change.entityId)).toBeUndefined();
});

test('discards a cache of a later format', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  const device = await startDevice(employee);
  device.goOffline();
  await device.close();
  const [headerKey] = await listKeys(device, 'cache-header:');
  await device.platform.storage.setItem(headerKey, '{"formatVersion":99}');

  await device.restart();

  expect(device.getRecord('company', company.id)).toBeUndefined();
});

test('leaves a queue of a later format untouched', async () => {
  const { device } = await queueTwoCompanies();
  const [queueKey] = await listKeys(device, 'queue:');
  await device.platform.storage.setItem(queueKey, '{"formatVersion":99}');

  await device.restart();

  expect(device.getSessionState().status).toBe('unreadable');
  expect(await device.platform.storage.getItem(queueKey)).toBe('{"formatVersion":99}');
});
