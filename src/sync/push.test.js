import { buildCommand, buildUpdate } from './changes';
import { createCompany } from '../../test/server/fixtures/companies';
import { createDraft, PDF_BYTES } from '../../test/server/fixtures/documents';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewAttachment, buildNewCompany, buildNewDocument } from '../../test/sync/changes';
import { setUpDevices } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function startOfflineDevice(seedRecords = async () => {}) {
  const team = await server.createTeam();
  const record = await seedRecords(team.employee);
  const device = await startDevice(team.employee);
  device.goOffline();
  return { ...team, device, record };
}

test('shows a queued change over the confirmed record without changing it', async () => {
  const { device, record: company } = await startOfflineDevice(createCompany);

  await device.save(buildUpdate('company', company, { name: 'Renamed' }));

  expect(device.getRecord('company', company.id)).toMatchObject({
    name: 'Renamed',
    isPending: true,
  });
  expect(device.getConfirmedRecord('company', company.id).name).toBe(company.name);
});

test('counts no attempt while offline', async () => {
  const { device } = await startOfflineDevice();

  await device.save(buildNewCompany());
  await device.syncNow();

  expect(device.listPendingSaves()).toMatchObject([{ attempts: 0 }]);
});

test('applies a command once when its first response is lost', async () => {
  const { device, record: draft } = await startOfflineDevice(createDraft);
  await device.save(buildCommand('document', draft, 'register'));
  await server.addFault({ type: 'drop', method: 'POST', pathPrefix: '/documents' });

  await device.goOnline();
  await device.syncNow();

  expect(device.getRecord('document', draft.id).registerNo).toBe('INV/2027/1');
  expect(device.getState().queue.saves).toEqual({});
});

test('does not conflict with its own earlier changes', async () => {
  const { device, employee, record: company } = await startOfflineDevice(createCompany);
  await device.save(buildUpdate('company', company, { name: 'First' }));
  await device.goOnline();

  await device.save(buildUpdate('company', company, { name: 'Second' }));
  await device.syncNow();

  expect((await employee.api.get(`/companies/${company.id}`)).name).toBe('Second');
});

async function pushConflictingRename() {
  const { device, colleague, record: company } = await startOfflineDevice(createCompany);
  await device.save(buildUpdate('company', company, { name: 'Mine' }));
  await colleague.api.patch(`/companies/${company.id}`, {
    name: 'Theirs',
    baseUpdatedAt: company.updatedAt,
  });
  await device.goOnline();
  return { device, colleague, company };
}

test("replaces the record with the server's on a conflict", async () => {
  const { device, company } = await pushConflictingRename();

  expect(device.getRecord('company', company.id).name).toBe('Theirs');
});

test('keeps the input of a conflicting change', async () => {
  const { device, colleague } = await pushConflictingRename();

  expect(device.listFailedSaves()).toMatchObject([
    {
      problem: { code: 'conflict', changedBy: colleague.id },
      changes: [{ payload: { name: 'Mine' } }],
    },
  ]);
});

test('applies a retried save whose dependency was rejected', async () => {
  const { device, record: company } = await startOfflineDevice(createCompany);
  await device.save(buildUpdate('company', company, { taxId: '12' }));
  const saveId = await device.save(buildUpdate('company', company, { name: 'Renamed' }));
  await device.goOnline();

  await device.getSession().sync.retryFailedSave(saveId);
  await device.syncNow();

  expect(device.getConfirmedRecord('company', company.id).name).toBe('Renamed');
});

test.each([403, 404, 422])('turns a change into a failed change on status %i', async status => {
  const { device } = await startOfflineDevice();
  await device.save(buildNewCompany());
  await server.addFault({ status, method: 'POST', pathPrefix: '/companies' });

  await device.goOnline();

  expect(device.listPendingSaves()).toEqual([]);
  expect(device.listFailedSaves()).toMatchObject([{ problem: { status } }]);
});

test.each([{ status: 500 }, { status: 429 }, { type: 'captive-portal' }])(
  'keeps a change for a retry after %j',
  async fault => {
    const { device } = await startOfflineDevice();
    await device.save(buildNewCompany());
    await server.addFault({ ...fault, method: 'POST', pathPrefix: '/companies', count: null });

    await device.goOnline();

    expect(device.listPendingSaves()[0].attempts).toBeGreaterThan(0);
  },
);

test('sends independent changes past one that has failed 5 times', async () => {
  const { device } = await startOfflineDevice();
  const document = buildNewDocument();
  await device.save(buildNewCompany());
  await device.save(document);
  await server.addFault({ status: 500, method: 'POST', pathPrefix: '/companies', count: null });

  await device.goOnline();
  while (!device.listPendingSaves()[0].isFlagged) await device.syncNow();

  expect(device.getConfirmedRecord('document', document.entityId)).toBeDefined();
});

test('reports a rejection to a form that waits for it', async () => {
  const { employee } = await server.createTeam();
  const { sync } = (await startDevice(employee)).getSession();

  const outcome = await sync.saveAndWait({
    label: 'Test',
    changes: [buildNewCompany({ taxId: '12' })],
  });

  expect(outcome.failedChange.problem.errors).toEqual([{ field: 'taxId', code: 'invalid_tax_id' }]);
});

test('lets a form close as pending when the response is slow', async () => {
  const { employee } = await server.createTeam();
  const { sync } = (await startDevice(employee)).getSession();
  await server.addFault({ type: 'hold', method: 'POST', pathPrefix: '/companies' });

  const outcome = await sync.saveAndWait({ label: 'Test', changes: [buildNewCompany()] });

  expect(outcome).toEqual({ status: 'pending' });
});

describe('attachments', () => {
  async function queueAttachment() {
    const setup = await startOfflineDevice(createDraft);
    const { upload, change } = buildNewAttachment(setup.device.platform, setup.record);
    await setup.device.save(change, { uploads: [upload] });
    return { ...setup, upload };
  }

  test('uploads the same bytes after a restart with an emptied cache directory', async () => {
    const { device, employee, upload } = await queueAttachment();
    device.platform.files.purgeCache();
    await device.restart();

    await device.goOnline();

    expect(Buffer.from(await employee.api.downloadFile(upload.fileKey))).toEqual(PDF_BYTES);
  });

  test('uploads the file again after the access token has expired', async () => {
    const { device, record: draft } = await queueAttachment();
    await server.setNow('2027-01-12T12:00:00Z');

    await device.goOnline();

    expect(device.getConfirmedRecord('document', draft.id).versions).toMatchObject([
      { fileName: 'Zażółć.pdf' },
    ]);
  });

  test('removes the durable copy once the attachment is saved', async () => {
    const { device } = await queueAttachment();

    await device.goOnline();
    device.platform.files.purgeCache();

    expect(device.platform.files.listUris()).toEqual([]);
  });

  test('reports no upload progress once the upload has ended', async () => {
    const { device } = await queueAttachment();

    await device.goOnline();

    expect(device.getState().syncStatus.upload).toBeNull();
  });

  test('keeps the durable copy while its change is among the failed ones', async () => {
    const { device, upload } = await queueAttachment();
    await server.addFault({ status: 403, method: 'POST', pathPrefix: '/versions' });

    await device.goOnline();
    device.platform.files.purgeCache();

    expect(await device.getSession().sync.findLocalUri(upload)).not.toBeNull();
  });
});
