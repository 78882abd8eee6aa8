import { screen, waitFor } from '@testing-library/react-native';

import { openTab } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument, shareDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { waitForRequest } from '../../../test/sync/setUpDevices';

const server = setUpTestServer();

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

test('an uncached page does not list a document that is no longer shared', async () => {
  const { employee, colleague } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { title: 'Oak boards' });
  await shareDocument(employee, document, { sharedWithUserIds: [colleague.id] });
  await openListWithUncachedPage(colleague);

  await shareDocument(employee, document, { sharedWithUserIds: [] });

  await waitFor(() => expect(screen.queryByText('Oak boards')).toBeNull());
});

test('an uncached page does not list a former report’s document', async () => {
  const { admin, approver, employee } = await server.createTeam();
  await createRegisteredDocument(employee, { title: 'Oak boards' });
  const { updatedAt } = await admin.api.get(`/users/${employee.id}`);
  await openListWithUncachedPage(approver);

  await admin.api.patch(`/users/${employee.id}`, { managerId: null, baseUpdatedAt: updatedAt });

  await waitFor(() => expect(screen.queryByText('Oak boards')).toBeNull());
});
