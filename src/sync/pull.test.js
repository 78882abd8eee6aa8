import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createCompany } from '../../test/server/fixtures/companies';
import {
  attachPdf,
  createComment,
  createDraft,
  createRegisteredDocument,
  shareDocument,
} from '../../test/server/fixtures/documents';
import { createTemplate, startProcess } from '../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { setUpDevices, waitForRequest } from '../../test/sync/setUpDevices';
import { updateCache } from '../store/cacheSlice';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function shareWithColleague() {
  const team = await server.createTeam();
  const document = await createRegisteredDocument(team.employee);
  await shareDocument(team.employee, document, { sharedWithUserIds: [team.colleague.id] });
  return { ...team, document };
}

test("receives another device's change without a refresh", async () => {
  const { employee, colleague } = await server.createTeam();
  const device = await startDevice(employee);

  const company = await createCompany(colleague);

  await waitFor(() => expect(device.getRecord('company', company.id)).toEqual(company));
});

test('drops a document and its comments when it is no longer shared', async () => {
  const { employee, colleague, document } = await shareWithColleague();
  const comment = await createComment(employee, document);
  const device = await startDevice(colleague);

  await shareDocument(employee, document, { sharedWithUserIds: [] });
  await device.syncNow();

  expect([
    device.getRecord('document', document.id),
    device.getRecord('comment', comment.id),
  ]).toEqual([undefined, undefined]);
});

test('does not cache a read that a later pull has outdated', async () => {
  const { employee, colleague, document } = await shareWithColleague();
  const device = await startDevice(colleague);
  await server.addFault({ type: 'hold', method: 'GET', pathPrefix: '/documents/' });
  const pendingRead = device.getSession().sync.fetchRecord('document', document.id);
  await waitForRequest(server, 'GET', '/documents/');
  await shareDocument(employee, document, { sharedWithUserIds: [] });
  await device.syncNow();

  await server.releaseResponses();
  await pendingRead;

  expect(device.getRecord('document', document.id)).toBeUndefined();
});

test("drops a former report's documents when their manager changes", async () => {
  const { admin, approver, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee);
  const device = await startDevice(approver);
  const { updatedAt } = await admin.api.get(`/users/${employee.id}`);

  await admin.api.patch(`/users/${employee.id}`, { managerId: null, baseUpdatedAt: updatedAt });
  await device.syncNow();

  expect(device.getRecord('document', document.id)).toBeUndefined();
});

test('rebuilds a cache that has doubled its limit', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const ids = Array.from({ length: 1001 }, () => randomUUID());
  const changes = ids.map(id => ({ entity: 'comment', id, record: { id } }));
  device.getSession().store.dispatch(updateCache({ changes }));

  await device.syncNow();

  expect(device.getRecord('comment', ids[0])).toBeUndefined();
});

test('downloads the files of a waiting approval ahead of time', async () => {
  const { admin, approver, employee } = await server.createTeam();
  const document = await attachPdf(employee, await createDraft(employee));
  await startProcess(employee, { template: await createTemplate(admin), document });

  const { sync } = (await startDevice(approver)).getSession();

  await waitFor(async () => expect(await sync.findLocalUri(document.versions[0])).not.toBeNull());
});
