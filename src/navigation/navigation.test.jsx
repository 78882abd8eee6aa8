import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../test/app/interactions';
import { renderApp, renderSignedInApp, waitForTabs } from '../../test/app/renderApp';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const server = setUpTestServer();
const PRODUCTS_LINK = 'app.parafa.mobile://products';

afterEach(() => jest.restoreAllMocks());

test('opens a deep link while the app is running', async () => {
  const { employee } = await server.createTeam();
  const { platform } = await renderSignedInApp(server, employee);

  act(() => platform.links.openUrl(PRODUCTS_LINK));

  expect(await screen.findByRole('heading', { name: /^Products/ })).toBeOnTheScreen();
});

test('opens a deep link that arrived while signed out after the sign-in', async () => {
  const { workspace, employee } = await server.createTeam();
  const platform = createTestPlatform({ apiBaseUrl: server.url });
  platform.authSession.setCredentials(employee);
  renderApp(platform);
  await fillField('Company workspace', workspace);

  platform.links.openUrl(PRODUCTS_LINK);
  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: /^Products/ })).toBeOnTheScreen();
});

/** Opens a form whose first render throws, because it cannot get an id for the new record. */
async function causeRenderError({ platform, navigateTo }) {
  const error = new Error('generateId failed');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const generateId = jest.spyOn(platform.crypto, 'generateId').mockImplementation(() => {
    throw error;
  });
  navigateTo('TaskForm');
  await screen.findByText('Something went wrong');
  // React logs every error that a boundary catches.
  expect(logError.mock.calls).toEqual([expect.arrayContaining([error])]);
  logError.mockRestore();
  generateId.mockRestore();
}

test('returns to Home after a render error', async () => {
  const { employee } = await server.createTeam();
  await causeRenderError(await renderSignedInApp(server, employee));

  await pressControl('Back to Home');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('sends a change that was queued before a render error', async () => {
  const { employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);
  await app.setOnline(false);
  app.navigateTo('CompanyForm');
  await fillField('Company name', 'Tartak Sowa');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Company name')).not.toBeOnTheScreen());
  await causeRenderError(app);
  await pressControl('Back to Home');
  await waitForTabs();

  await app.setOnline(true);

  await waitFor(async () =>
    expect(await employee.api.get('/companies')).toMatchObject({
      items: [{ name: 'Tartak Sowa' }],
    }),
  );
});
