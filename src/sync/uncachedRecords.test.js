import { buildUpdate } from './changes';
import { createRegisteredDocument, shareDocument } from '../../test/server/fixtures/documents';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewCompany } from '../../test/sync/changes';
import { setUpDevices, waitForRequest } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

/** Pulls fail, and the document's response arrives after a push, so it is not cached. */
async function editUncachedDocument() {
  const { employee, colleague } = await server.createTeam();
  const device = await startDevice(colleague);
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });
  await server.addFault({ method: 'PATCH', pathPrefix: '/documents', status: 500, count: null });
  const document = await createRegisteredDocument(employee);
  await shareDocument(employee, document, { sharedWithUserIds: [colleague.id] });

  await server.addFault({ type: 'hold', method: 'GET', pathPrefix: `/documents/${document.id}` });
  const pendingResponse = device.getSession().sync.fetchRecord('document', document.id);
  await waitForRequest(server, 'GET', `/documents/${document.id}`);
  await device.save(buildNewCompany());
  await device.syncNow();
  await server.releaseResponses();

  const { record } = await pendingResponse;
  await device.save(buildUpdate('document', record, { title: 'Beech boards' }));
  return { device, document, employee };
}

test('shows a queued edit to a record from an uncached response', async () => {
  const { device, document } = await editUncachedDocument();

  expect(device.getConfirmedRecord('document', document.id)).toBeUndefined();
  expect(device.getRecord('document', document.id).title).toBe('Beech boards');
});

test('stops showing an edited uncached record once the server no longer returns it', async () => {
  const { device, document, employee } = await editUncachedDocument();
  await device.syncNow();
  await shareDocument(employee, document, { sharedWithUserIds: [] });

  await device.getSession().sync.fetchRecord('document', document.id);

  expect(device.getRecord('document', document.id)).toBeUndefined();
});
