import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

test('acceptance check 11: More shows an employee no Admin entry', async () => {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);

  await openTab('More');

  await screen.findByText('Settings');
  expect(screen.queryByText('Admin')).toBeNull();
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
