import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderApp, waitForTabs } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { buildNewCompany } from '../../../test/sync/changes';
import { setUpDevices } from '../../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

test('a form says why a full queue refuses its save', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  device.goOffline();
  await device.save(buildNewCompany(), { form: { values: 'a'.repeat(999_000) } });
  await device.close();
  const app = renderApp(device.platform);
  await waitForTabs();
  app.navigateTo('DocumentForm');
  await fillField('Title', 'Oak boards');

  await pressControl('Save draft');

  expect(await screen.findByText(/Too many changes are stored on this phone/)).toBeOnTheScreen();
});
