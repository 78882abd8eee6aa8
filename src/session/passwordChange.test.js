import { waitFor } from '@testing-library/react-native';

import { setUpTestServer } from '../../test/server/setUpTestServer';
import { buildNewCompany } from '../../test/sync/changes';
import { setUpDevices, waitForRequest } from '../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

function changePassword(device, user) {
  const passwords = { currentPassword: user.password, newPassword: 'trzy dębowe stoły' };
  return device.getSession().api.changePassword(passwords);
}

test('sends a queued change with the new tokens, also after a restart', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const change = buildNewCompany();
  await server.addFault({ pathPrefix: '/companies', status: 500, count: null });
  await device.save(change);

  await changePassword(device, employee);
  await device.restart();
  await server.clearFaults();
  await device.syncNow();

  expect(device.getConfirmedRecord('company', change.entityId)).toBeDefined();
});

test('repeats a request that gets 401 before the new tokens arrive', async () => {
  const { employee } = await server.createTeam();
  const [device, otherDevice] = [await startDevice(employee), await startDevice(employee)];
  await server.addFault({ type: 'hold', pathPrefix: '/account/password' });
  const change = changePassword(device, employee);
  await waitFor(() => expect(otherDevice.getSessionState().status).toBe('signedOut'));

  const request = device.getSession().api.get('/organisation');
  await waitForRequest(server, 'GET', '/organisation');
  await server.releaseResponses();
  await change;

  expect((await request).status).toBe(200);
});
