import { waitFor } from '@testing-library/react-native';

import { buildUpdate } from './changes';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { createProductionServer } from '../../test/server/createProductionServer';
import { buildNewAttachment, buildNewCompany, buildNewDocument } from '../../test/sync/changes';
import { createDevice } from '../../test/sync/setUpDevices';

const SETUP_TIMEOUT_MS = 120_000;

// A backup, a restore and two server starts take seconds, so the tests share one of each.
const backedUpCompany = buildNewCompany({ name: 'In the backup' });
const backedUpDocument = buildNewDocument();
const undoneCompany = buildNewCompany({ name: 'After the backup' });
const queuedCompany = buildNewCompany({ name: 'Queued' });
let server;
let device;
let attachment;
let stateAfterRestore;

function buildCompanyUpdate({ entityId }, fields) {
  return buildUpdate('company', device.getRecord('company', entityId), fields);
}

async function saveAndSync(changes) {
  await device.save(changes);
  await device.syncNow();
}

async function queueChangesOffline() {
  device.goOffline();
  attachment = buildNewAttachment(
    device.platform,
    device.getRecord('document', backedUpDocument.entityId),
  );
  await device.save(buildCompanyUpdate(backedUpCompany, { address: 'Długa 1' }), { label: 'Edit' });
  await device.save(buildCompanyUpdate(undoneCompany, { address: 'Długa 2' }), { label: 'Orphan' });
  await device.save(attachment.change, { label: 'Attachment', uploads: [attachment.upload] });
  await device.save(queuedCompany);
}

function getFailedSave(label) {
  return device.listFailedSaves().find(save => save.label === label);
}

beforeAll(async () => {
  server = await createProductionServer();
  const admin = await server.createAdmin();
  device = createDevice(createTestPlatform({ apiBaseUrl: server.url }));
  await device.signIn(admin);
  await saveAndSync([backedUpCompany, backedUpDocument]);
  await server.createBackup();
  await saveAndSync([undoneCompany, buildCompanyUpdate(backedUpCompany, { name: 'Undone name' })]);
  await queueChangesOffline();

  await server.restoreBackup();
  await device.goOnline();
  await waitFor(() => expect(device.getSessionState().status).toBe('signedOut'));
  stateAfterRestore = device.getSessionState();
  await device.signIn(admin);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await device?.close();
  await server.remove();
});

test('asks the user to sign in again', () => {
  expect(stateAfterRestore).toEqual({ status: 'signedOut', isExpired: true });
});

test('shows the records as the backup has them', () => {
  expect(device.getRecord('company', backedUpCompany.entityId).name).toBe('In the backup');
  expect(device.getRecord('company', undoneCompany.entityId)).toBeUndefined();
});

test('applies a queued new record', () => {
  expect(device.getConfirmedRecord('company', queuedCompany.entityId).name).toBe('Queued');
});

test("reports a queued edit that was based on the device's own undone write, with its input", () => {
  expect(getFailedSave('Edit')).toMatchObject({
    problem: { code: 'conflict' },
    changes: [{ payload: { address: 'Długa 1' } }],
  });
});

test('reports a queued edit to a record that the backup does not have', () => {
  expect(getFailedSave('Orphan').problem.code).toBe('not_found');
});

test('keeps the file of a reported change on the phone', async () => {
  device.platform.files.purgeCache();

  expect(getFailedSave('Attachment')).toBeDefined();
  expect(await device.getSession().sync.findLocalUri(attachment.upload)).not.toBeNull();
});

test('applies an edit that is made after the restore', async () => {
  await saveAndSync(buildCompanyUpdate(backedUpCompany, { address: 'Długa 3' }));

  expect(device.getConfirmedRecord('company', backedUpCompany.entityId).address).toBe('Długa 3');
});
