import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderApp, renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
const TITLE = 'Set up your company';

test('shows an employee no checklist', async () => {
  const { employee } = await server.createTeam();

  await renderSignedInApp(server, employee);

  await screen.findByText('Recent documents');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('removes the checklist once its last item is done', async () => {
  const { admin } = await server.createTeam();
  await createRegisteredDocument(admin);
  await renderSignedInApp(server, admin);

  await pressControl(/Review templates/);
  await pressControl('Back');

  await screen.findByText('Recent documents');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('keeps the checklist dismissed after a restart', async () => {
  const { admin } = await server.createTeam();
  const { platform } = await renderSignedInApp(server, admin);
  await pressControl('Hide the checklist');
  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  screen.unmount();

  renderApp(platform);

  await screen.findByText('Recent documents');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
