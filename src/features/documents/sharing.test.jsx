import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument, shareDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { waitForRequest } from '../../../test/sync/setUpDevices';

const server = setUpTestServer();

async function openShareSheet() {
  const team = await server.createTeam();
  const document = await createRegisteredDocument(team.employee);
  const app = await renderSignedInApp(server, team.employee);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl('More actions');
  await pressControl('Share');
  await screen.findByRole('button', { name: 'Save' });
  return { ...team, document };
}

test('sharing that someone changed while the sheet was open is a conflict', async () => {
  const { admin, colleague, document } = await openShareSheet();
  await shareDocument(admin, document, { sharedWithUserIds: [colleague.id] });
  await screen.findAllByText('Jan Maj');

  await pressControl('Save');

  expect(await screen.findByText('Your change to Oak boards was overwritten')).toBeOnTheScreen();
});

test('the sheet stays open during a save', async () => {
  await openShareSheet();
  await server.addFault({ type: 'hold', method: 'POST', pathPrefix: '/documents' });
  await pressControl('Save');
  await waitForRequest(server, 'POST', '/documents');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeOnTheScreen();
});
