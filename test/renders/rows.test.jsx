import { screen, waitFor } from '@testing-library/react-native';

import { ListRow } from '../../src/components/list/ListRow';
import { fillField, pressControl } from '../app/interactions';
import { renderSignedInApp } from '../app/renderApp';
import { createCompany } from '../server/fixtures/companies';
import { createDraft } from '../server/fixtures/documents';
import { createTask } from '../server/fixtures/tasks';
import { setUpTestServer } from '../server/setUpTestServer';

const server = setUpTestServer();
const NAMES = ['Alder', 'Birch', 'Cedar'];
const CRM_ROUTE = ['Tabs', { screen: 'Crm' }];
const LISTS = [
  {
    path: '/documents',
    route: ['Tabs', { screen: 'Documents' }],
    field: 'title',
    createRecord: createDraft,
  },
  { path: '/companies', route: CRM_ROUTE, field: 'name', createRecord: createCompany },
  {
    path: '/tasks',
    route: ['Calendar', { view: 'tasks' }],
    field: 'title',
    createRecord: createTask,
  },
];

/** A row gets a new props object each time that it renders, on a hidden screen too. */
function listRowProps() {
  return screen
    .UNSAFE_getAllByType(ListRow)
    .map(row => row.props)
    .filter(props => NAMES.includes(props.title));
}

function getTitles(rowProps) {
  return [...new Set(rowProps.map(props => props.title))].sort();
}

/** The titles of the rows from `NAMES` that rendered while `runAction` ran. */
async function listRenderedTitles(runAction) {
  const previousProps = listRowProps();
  expect(getTitles(previousProps)).toEqual(NAMES);
  await runAction();
  return getTitles(listRowProps().filter(props => !previousProps.includes(props)));
}

async function openList(user, route) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo(...route);
  await screen.findAllByText('Cedar');
  return app;
}

async function saveAddress(app, { id }, address) {
  app.navigateTo('CompanyForm', { id });
  await fillField('Address', address);
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Address')).not.toBeOnTheScreen());
}

test.each(LISTS)('a pulled change to $path renders no other row', async list => {
  const { path, route, field, createRecord } = list;
  const { employee } = await server.createTeam();
  const { id, updatedAt } = await createRecord(employee, { [field]: 'Douglas' });
  for (const name of NAMES) await createRecord(employee, { [field]: name });
  await openList(employee, route);

  const titles = await listRenderedTitles(async () => {
    await employee.api.patch(`${path}/${id}`, { [field]: 'Douglas fir', baseUpdatedAt: updatedAt });
    await screen.findAllByText('Douglas fir');
  });

  expect(titles).toEqual([]);
});

test('a saved edit renders no other row, whether pending or confirmed', async () => {
  const { employee } = await server.createTeam();
  const [alder, birch] = await Promise.all(NAMES.map(name => createCompany(employee, { name })));
  const app = await openList(employee, CRM_ROUTE);
  await app.setOnline(false);
  await saveAddress(app, alder, 'ul. Leśna 1');

  const titles = await listRenderedTitles(() => saveAddress(app, birch, 'ul. Polna 2'));

  expect(titles).toEqual(['Birch']);
});

test('typing in a form renders no row of the list under it', async () => {
  const { employee } = await server.createTeam();
  await Promise.all(NAMES.map(name => createCompany(employee, { name })));
  const app = await openList(employee, CRM_ROUTE);
  app.navigateTo('CompanyForm');

  const titles = await listRenderedTitles(async () => {
    for (const text of ['O', 'Oa', 'Oak']) await fillField('Company name', text);
  });

  expect(titles).toEqual([]);
});
