import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderApp, renderSignedInApp, waitForTabs } from '../../../test/app/renderApp';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function submitSignIn(workspace, credentials) {
  const platform = createTestPlatform({ apiBaseUrl: server.url });
  platform.authSession.setCredentials(credentials);
  renderApp(platform);
  await fillField('Company workspace', workspace);
  await pressControl('Sign in');
}

test('opens the app after signing in to a workspace typed in any letter case', async () => {
  const { workspace, employee } = await server.createTeam();

  await submitSignIn(` ${workspace.toUpperCase()} `, employee);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test("signs in to a firm's own server with workspace@host", async () => {
  const { workspace, employee } = await server.createTeam();
  const platform = createTestPlatform({ apiBaseUrl: null });
  platform.authSession.setCredentials(employee);
  renderApp(platform);

  await fillField('Company workspace', `${workspace}@${server.url}`);
  await pressControl('Sign in');

  expect(await screen.findByText('Recent documents')).toBeOnTheScreen();
});

test('reports a refused sign-in', async () => {
  const { workspace, employee } = await server.createTeam();

  await submitSignIn(workspace, { ...employee, password: 'wrong password' });

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('asks for the workspace when the field is empty', async () => {
  await submitSignIn('', null);

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('stays signed in after a restart without a connection', async () => {
  const { employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);
  screen.unmount();
  app.platform.network.setOnline(false);

  renderApp(app.platform);

  expect(await waitForTabs()).not.toHaveLength(0);
});

test('returns to sign-in when the refresh token has expired', async () => {
  const { employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);
  await server.setNow('2029-01-01T00:00:00Z');

  await act(async () => app.platform.appState.emitForeground());

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
