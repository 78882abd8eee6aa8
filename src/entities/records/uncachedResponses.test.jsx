import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderApp, renderSignedInApp, waitForTabs } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createRegisteredDocument, shareDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { setUpDevices, waitForRequest } from '../../../test/sync/setUpDevices';
import { buildUpdate } from '../../sync/changes';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

/** The list's first page arrives after a pull, so it is shown without being cached. */
async function openListWithUncachedPage(user) {
  await renderSignedInApp(server, user);
  await server.addFault({ type: 'hold', method: 'GET', pathPrefix: '/documents' });
  await openTab('Documents');
  await waitForRequest(server, 'GET', '/documents');
  await createRegisteredDocument(user, { title: 'Courier services' });
  await screen.findByText('Courier services');
  await server.releaseResponses();
}

/** Pulls fail, and the detail's response arrives after a push, so it is shown without being cached. */
async function openUncachedDetail({ employee, colleague }, document) {
  const app = await renderSignedInApp(server, colleague);
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });
  await shareDocument(employee, document, { sharedWithUserIds: [colleague.id] });
  await server.addFault({ type: 'hold', method: 'GET', pathPrefix: `/documents/${document.id}` });
  app.navigateTo('DocumentDetail', { id: document.id });
  await waitForRequest(server, 'GET', `/documents/${document.id}`);
  app.navigateTo('DocumentForm');
  await fillField('Title', 'Courier services');
  await pressControl('Save draft');
  await screen.findByText('Courier services');
  await server.releaseResponses();
  await pressControl('Back');
  await screen.findByText(document.title);
}

test('an uncached detail does not show a document that is no longer shared', async () => {
  const team = await server.createTeam();
  const document = await createRegisteredDocument(team.employee, { title: 'Oak boards' });
  await openUncachedDetail(team, document);
  await shareDocument(team.employee, document, { sharedWithUserIds: [] });

  await server.clearFaults();
  // Any write causes a pull at once, without its backoff.
  await createCompany(team.employee);

  await waitFor(() => expect(screen.queryByText('Oak boards')).not.toBeOnTheScreen());
});

test('after a restart, a detail shows a queued edit to an uncached document', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });
  await server.addFault({ method: 'PATCH', pathPrefix: '/documents', status: 500, count: null });
  const document = await createRegisteredDocument(employee);
  await device.save(buildUpdate('document', document, { title: 'Beech boards' }));
  await device.close();
  const app = renderApp(device.platform);
  await waitForTabs();

  app.navigateTo('DocumentDetail', { id: document.id });

  expect(await screen.findByRole('heading', { name: 'Beech boards' })).toBeOnTheScreen();
});

test('an uncached page does not list a document that is no longer shared', async () => {
  const { employee, colleague } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { title: 'Oak boards' });
  await shareDocument(employee, document, { sharedWithUserIds: [colleague.id] });
  await openListWithUncachedPage(colleague);

  await shareDocument(employee, document, { sharedWithUserIds: [] });

  await waitFor(() => expect(screen.queryByText('Oak boards')).not.toBeOnTheScreen());
});

test('an uncached page does not list a former report’s document', async () => {
  const { admin, approver, employee } = await server.createTeam();
  await createRegisteredDocument(employee, { title: 'Oak boards' });
  const { updatedAt } = await admin.api.get(`/users/${employee.id}`);
  await openListWithUncachedPage(approver);

  await admin.api.patch(`/users/${employee.id}`, { managerId: null, baseUpdatedAt: updatedAt });

  await waitFor(() => expect(screen.queryByText('Oak boards')).not.toBeOnTheScreen());
});
