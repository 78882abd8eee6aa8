import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

test('says that an open record was not saved when the server rejects its create', async () => {
  const { employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);
  await app.setOnline(false);
  app.navigateTo('DocumentForm');
  await fillField('Title', 'Oak boards');
  await pressControl('Save draft');
  await screen.findByRole('heading', { name: 'Oak boards' });
  await server.addFault({ method: 'POST', pathPrefix: '/documents', status: 403 });

  await app.setOnline(true);

  expect(await screen.findByText('This wasn’t saved')).toBeOnTheScreen();
});
