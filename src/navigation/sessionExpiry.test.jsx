import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../test/app/interactions';
import { renderSignedInApp } from '../../test/app/renderApp';
import { createRegisteredDocument } from '../../test/server/fixtures/documents';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const AFTER_REFRESH_TOKEN_EXPIRY = '2029-01-01T00:00:00Z';

const server = setUpTestServer();

async function expireSessionInCommentSheet(user) {
  const document = await createRegisteredDocument(user);
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl(/^Comments/, 'tab');
  await pressControl('Add a comment');
  await fillField('Comment', 'Two boards are cracked.');
  await server.setNow(AFTER_REFRESH_TOKEN_EXPIRY);
  await act(async () => app.platform.appState.emitForeground());
  await waitFor(async () =>
    expect(await server.listRequests()).toContainEqual(
      expect.objectContaining({ path: '/auth/refresh' }),
    ),
  );
  return { app, document };
}

test('sends the input of a sheet that was open when the session expired, after the sign-in', async () => {
  const { workspace, employee } = await server.createTeam();
  const { app, document } = await expireSessionInCommentSheet(employee);

  await pressControl('Send');
  await fillField('Company workspace', workspace);
  await pressControl('Sign in');

  await screen.findAllByRole('tab');
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl(/^Comments/, 'tab');
  expect(await screen.findByText('Two boards are cracked.')).toBeOnTheScreen();
});

test("ends the expired session when the sheet's input is discarded", async () => {
  const { employee } = await server.createTeam();
  await expireSessionInCommentSheet(employee);

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(await screen.findByLabelText('Company workspace')).toBeOnTheScreen();
});

async function saveOnlineFormAfterExpiry(admin) {
  const app = await renderSignedInApp(server, admin);
  app.navigateTo('OrganisationForm');
  await fillField('Company name', 'Tartak Sowa');
  await server.setNow(AFTER_REFRESH_TOKEN_EXPIRY);
  await pressControl('Save');
  return app;
}

test('saves an online-only form after a new sign-in', async () => {
  const { admin } = await server.createTeam();
  await saveOnlineFormAfterExpiry(admin);

  await pressControl('Sign in');

  expect(await screen.findByText(/^Tartak Sowa · /)).toBeOnTheScreen();
});

test('does not save an online-only form as another user who signs in over it', async () => {
  const { admin, employee } = await server.createTeam();
  const { platform } = await saveOnlineFormAfterExpiry(admin);
  platform.authSession.setCredentials(employee);

  await pressControl('Sign in');

  expect(await screen.findByText(/sign in with the same account/)).toBeOnTheScreen();
});
