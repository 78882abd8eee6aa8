import { QueueFullError } from './QueueFullError';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewCompany } from '../../test/sync/changes';
import { setUpDevices } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function readStoredQueue({ platform: { storage } }) {
  return storage.getItem((await storage.getAllKeys()).find(key => key.startsWith('queue:')));
}

/** Leaves the queue 10 bytes below its limit, with `change` as its one entry. */
async function fillQueue(change = buildNewCompany()) {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  device.goOffline();
  const probeSaveId = await device.save(change, { form: { values: '' } });
  const freeByteCount = 1_000_000 - Buffer.byteLength(await readStoredQueue(device));
  await device.getSession().sync.discardPendingSave(probeSaveId);

  // Each letter takes two bytes, so a limit on the string's length would leave half of it free.
  const form = { values: 'ż'.repeat(Math.floor((freeByteCount - 10) / 2)) };
  const saveId = await device.save(change, { form });
  return { device, form, saveId };
}

test('refuses a save that would exceed the size limit, and writes nothing', async () => {
  const { device } = await fillQueue();
  const storedQueue = await readStoredQueue(device);

  await expect(device.save(buildNewCompany())).rejects.toThrow(QueueFullError);

  expect((await readStoredQueue(device)) === storedQueue).toBe(true);
});

test('accepts a save again once the full queue has been sent', async () => {
  const { device } = await fillQueue();
  await device.goOnline();
  device.goOffline();

  await device.save(buildNewCompany());

  expect(device.listPendingSaves()).toHaveLength(1);
});

test('keeps a failure that takes the queue past the size limit', async () => {
  const { device } = await fillQueue(buildNewCompany({ name: '' }));

  await device.goOnline();

  expect(device.listFailedSaves()).toHaveLength(1);
});

test('accepts the correction of a failed save in a full queue', async () => {
  const { device, form, saveId } = await fillQueue(buildNewCompany({ name: '' }));
  await device.goOnline();

  await device.save(buildNewCompany(), { form, replacesSaveId: saveId });

  expect(device.listFailedSaves()).toHaveLength(0);
});
