import { setUpTestServer } from '../../test/server/setUpTestServer';
// Phones hold queues like this one, so the fixture never changes. A new format gets its own.
import storedQueue from '../../test/sync/queueFormatVersion1.json';
import { setUpDevices } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function openStoredQueue() {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const { storage, files } = device.platform;
  const storageKey = `queue:${server.url}|${employee.workspace}|${employee.id}`;
  const upload = storedQueue.pendingChanges.find(change => change.entity === 'file');
  device.goOffline();
  await storage.setItem(storageKey, JSON.stringify(storedQueue));
  await files.outbox.writeFile(`${upload.entityId}/scan.pdf`, '%PDF-1.7');
  await device.restart();
  return { device, employee };
}

test('opens a stored queue of format version 1 whole', async () => {
  const { formatVersion, ...expectedQueue } = storedQueue;

  const { device } = await openStoredQueue();

  expect(device.getState().queue).toEqual(expectedQueue);
});

test('sends the pending changes of a stored queue of format version 1', async () => {
  const { device, employee } = await openStoredQueue();

  await device.goOnline();

  expect((await employee.api.get('/documents')).items).toMatchObject([
    { title: 'Oak boards', counterpartyName: 'Hotel Bałtyk', versions: [{ fileName: 'scan.pdf' }] },
  ]);
});
