import { screen, waitFor } from '@testing-library/react-native';

import { createSignedInPlatform } from '../../../test/app/createSignedInPlatform';
import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderApp, renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

test('acceptance check 11: More shows an employee no Admin entry', async () => {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);

  await openTab('More');

  await screen.findByText('Settings');
  expect(screen.queryByText('Admin')).not.toBeOnTheScreen();
});

test("lists the modules and Admin in an admin's More tab", async () => {
  const { admin } = await server.createTeam();
  await renderSignedInApp(server, admin);

  await openTab('More');

  for (const title of ['Calendar', 'Resources', 'Expenses', 'Products', 'Admin']) {
    expect(await screen.findByRole('button', { name: title })).toBeOnTheScreen();
  }
});

async function launchFromLink(url, user) {
  const platform = await createSignedInPlatform(server, user);
  platform.links.openUrl(url);
  renderApp(platform);
}

test('opens Admin from a deep link for an admin', async () => {
  const { admin } = await server.createTeam();

  await launchFromLink('app.parafa.mobile://admin', admin);

  expect(await screen.findByText('Company details')).toBeOnTheScreen();
});

test('leaves an employee on Home after a deep link to Admin', async () => {
  const { employee } = await server.createTeam();

  await launchFromLink('app.parafa.mobile://admin', employee);

  await screen.findByRole('tab', { name: 'Home', selected: true });
  expect(screen.queryByText('Company details')).not.toBeOnTheScreen();
});

test('renames the organisation', async () => {
  const { admin } = await server.createTeam();
  await renderSignedInApp(server, admin);
  await openTab('More');
  await pressControl(/Users, templates/);
  await pressControl(/Company details/);

  await fillField('Company name', 'Tartak Lis');
  await pressControl('Save');

  expect(await screen.findByText('Tartak Lis')).toBeOnTheScreen();
});

test('keeps a time zone that the form does not offer', async () => {
  const { admin } = await server.createTeam();
  const { updatedAt } = await admin.api.get('/organisation');
  await admin.api.patch('/organisation', { timeZone: 'Asia/Tokyo', baseUpdatedAt: updatedAt });
  (await renderSignedInApp(server, admin)).navigateTo('OrganisationForm');
  await screen.findByText('Asia/Tokyo');

  await fillField('Company name', 'Tartak Lis');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await admin.api.get('/organisation')).toMatchObject({
      name: 'Tartak Lis',
      timeZone: 'Asia/Tokyo',
    }),
  );
});
