import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createDraft } from '../../../test/server/fixtures/documents';
import { createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openSearch(user) {
  const app = await renderSignedInApp(server, user);
  await pressControl('Search');
  await screen.findByText('What you can find');
  return app;
}

test('groups cached matches by kind while offline', async () => {
  const { employee } = await server.createTeam();
  await createCompany(employee, { name: 'Galeria Łódź' });
  await createTask(employee, { title: 'Drive to Łódź' });
  const app = await openSearch(employee);
  await app.setOnline(false);

  await fillField('Search', 'LODZ');

  await screen.findByText(/older records may be missing/);
  const texts = screen.getAllByText(/^(Companies|Tasks|Documents|.*Łódź)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Companies',
    'Galeria Łódź',
    'Tasks',
    'Drive to Łódź',
  ]);
});

test('adds a match that only the server has', async () => {
  const { employee } = await server.createTeam();
  await openSearch(employee);
  await server.addFault({ pathPrefix: '/sync', status: 500, count: null });
  await createCompany(employee, { name: 'Galeria Łódź', taxId: '5260250274' });

  await fillField('Search', '526-025-02-74');

  expect(await screen.findByText('Galeria Łódź')).toBeOnTheScreen();
});

test('shows every match of a kind on request', async () => {
  const { employee } = await server.createTeam();
  await Promise.all([1, 2, 3, 4].map(number => createDraft(employee, { title: `Oak ${number}` })));
  await openSearch(employee);
  await fillField('Search', 'oak');
  expect(await screen.findAllByText(/^Oak \d/)).toHaveLength(3);

  await pressControl('Show all: Documents');

  expect(await screen.findAllByText(/^Oak \d/)).toHaveLength(4);
});

test.each([
  ['punctuation-only', '"*(-:%'],
  ['very long', 'oak'.repeat(10_000)],
])('shows the empty state for a %s search', async (_description, query) => {
  const { employee } = await server.createTeam();
  await createDraft(employee);
  await openSearch(employee);

  await fillField('Search', query);

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  expect(screen.queryByText(/didn’t answer/)).not.toBeOnTheScreen();
});

test('keeps cached matches when the server fails', async () => {
  const { employee } = await server.createTeam();
  await createDraft(employee, { title: 'Oak boards' });
  await openSearch(employee);
  await server.addFault({ pathPrefix: '/search', status: 500 });

  await fillField('Search', 'oak');

  expect(await screen.findByText(/The server didn’t answer/)).toBeOnTheScreen();
  expect(screen.getByText('Oak boards')).toBeOnTheScreen();
});
