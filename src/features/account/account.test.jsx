import { screen, waitFor } from '@testing-library/react-native';

import { createSignedInPlatform } from '../../../test/app/createSignedInPlatform';
import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openFromSettings(user, rowName) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('Settings');
  await pressControl(rowName);
  return app;
}

async function submitPasswords(currentPassword, newPassword = 'trzy dębowe stoły') {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await pressControl('Save');
}

test('leaves only this device signed in after a password change', async () => {
  const { employee } = await server.createTeam();
  await createSignedInPlatform(server, employee);
  await openFromSettings(employee, 'Change password');

  await submitPasswords(employee.password);

  expect(await screen.findByRole('button', { name: 'Signed-in devices, 1' })).toBeOnTheScreen();
});

test("shows the server's errors under both password fields", async () => {
  const { employee } = await server.createTeam();
  await openFromSettings(employee, 'Change password');

  await submitPasswords('not the password', '1q2w3e4r5t6y');

  expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
  expect(screen.getByText(/This password is too common/)).toBeOnTheScreen();
});

test('says when password attempts are rate limited', async () => {
  const { employee } = await server.createTeam();
  await openFromSettings(employee, 'Change password');
  await server.addFault({ pathPrefix: '/account/password', status: 429 });

  await submitPasswords(employee.password);

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('signs out another device', async () => {
  const { employee } = await server.createTeam();
  await createSignedInPlatform(server, employee);
  await openFromSettings(employee, /Signed-in devices/);

  await pressControl('Sign out: Pixel 8');
  await pressControl('Yes, sign out');

  await waitFor(() => expect(screen.getAllByText('Pixel 8')).toHaveLength(1));
});

test('signs out all other devices', async () => {
  const { employee } = await server.createTeam();
  await createSignedInPlatform(server, employee);
  await createSignedInPlatform(server, employee);
  await openFromSettings(employee, /Signed-in devices/);

  await pressControl('Sign out all other devices');
  await pressControl('Yes, sign out');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

test('says that the list of devices needs a connection', async () => {
  const { employee } = await server.createTeam();
  const app = await openFromSettings(employee, /Signed-in devices/);

  await app.setOnline(false);

  expect(await screen.findByText(/your devices needs a connection/)).toBeOnTheScreen();
});
