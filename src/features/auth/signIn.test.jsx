import { act, screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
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

/** Signs in on the hosted page, but stops the app before the redirect reaches it. */
async function getUndeliveredRedirect(platform, user) {
  const openPage = platform.authSession.open;
  const redirect = new Promise(resolve => {
    platform.authSession.open = url => new Promise(() => resolve(openPage(url)));
  });
  platform.authSession.setCredentials(user);
  renderApp(platform);
  await fillField('Company workspace', user.workspace);
  await pressControl('Sign in');
  const redirectUrl = await redirect;
  screen.unmount();
  return redirectUrl;
}

test('completes a sign-in whose redirect starts the killed app', async () => {
  const { employee } = await server.createTeam();
  const platform = createTestPlatform({ apiBaseUrl: server.url });
  platform.links.openUrl(await getUndeliveredRedirect(platform, employee));

  renderApp(platform);

  expect(await waitForTabs()).not.toHaveLength(0);
});

test('stays signed out when started by a redirect with another state', async () => {
  const { employee } = await server.createTeam();
  const platform = createTestPlatform({ apiBaseUrl: server.url });
  const redirectUrl = await getUndeliveredRedirect(platform, employee);
  platform.links.openUrl(redirectUrl.replace('state=', 'state=other'));

  renderApp(platform);

  expect(await screen.findByLabelText('Company workspace')).toBeOnTheScreen();
});

test('keeps a form open when the session expires, and sends its save after the sign-in', async () => {
  const { workspace, employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('CompanyForm');
  await fillField('Company name', 'Tartak Sowa');
  await server.setNow('2029-01-01T00:00:00Z');
  await act(async () => app.platform.appState.emitForeground());
  await screen.findByText(/^Your session has ended. Save/);

  await pressControl('Save');
  await fillField('Company workspace', workspace);
  await pressControl('Sign in');
  await openTab('CRM');

  expect(await screen.findByText('Tartak Sowa')).toBeOnTheScreen();
});
