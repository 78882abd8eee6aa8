import { createDraft } from '../../test/server/fixtures/documents';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewAttachment, buildNewCompany } from '../../test/sync/changes';
import { setUpDevices } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function pickAttachment() {
  const { employee } = await server.createTeam();
  const draft = await createDraft(employee);
  const device = await startDevice(employee);
  const { change, upload } = buildNewAttachment(device.platform, draft);
  return {
    device,
    draft,
    upload,
    saveAttachment: () => device.save(change, { uploads: [upload] }),
  };
}

function failNextCopy({ platform }) {
  jest.spyOn(platform.files.outbox, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
}

test('rejects a save whose file does not fit in the outbox, and queues nothing', async () => {
  const { device, saveAttachment } = await pickAttachment();
  failNextCopy(device);

  await expect(saveAttachment()).rejects.toThrow('ENOSPC');

  expect(device.listPendingSaves()).toEqual([]);
});

test('accepts the same save once the outbox has space', async () => {
  const { device, draft, saveAttachment } = await pickAttachment();
  failNextCopy(device);
  await expect(saveAttachment()).rejects.toThrow('ENOSPC');

  await saveAttachment();
  await device.syncNow();

  expect(device.getConfirmedRecord('document', draft.id).versions).toHaveLength(1);
});

test('leaves no copy in the outbox when the queue cannot be written', async () => {
  const { device, upload, saveAttachment } = await pickAttachment();
  device.platform.storage.setWriteFilter(() => false);

  await expect(saveAttachment()).rejects.toThrow('storage is full');

  expect(device.platform.files.listUris()).toEqual([upload.uri]);
});

test('applies a change once when the storage is too full to dequeue it', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  device.goOffline();
  await device.save(buildNewCompany());
  device.platform.storage.setWriteFilter(() => false);
  await device.goOnline();

  device.platform.storage.setWriteFilter(() => true);
  await device.syncNow();

  expect((await employee.api.get('/companies')).items).toHaveLength(1);
  expect([...device.listPendingSaves(), ...device.listFailedSaves()]).toEqual([]);
});

test("keeps a change queued, with the reason, while the server's disk is full", async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  await server.addFault({ method: 'POST', pathPrefix: '/companies', status: 507, count: null });

  await device.save(buildNewCompany());
  await device.syncNow();

  expect(device.listPendingSaves()).toMatchObject([{ changes: [{ isServerFull: true }] }]);
});
