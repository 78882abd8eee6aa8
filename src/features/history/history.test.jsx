import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

function editRecord(user, path, record, fields) {
  return user.api.patch(`${path}/${record.id}`, { baseUpdatedAt: record.updatedAt, ...fields });
}

async function openCompany(user, company) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('CompanyDetail', { id: company.id });
  return app;
}

test("adds another user's edit to a document's open history, in words", async () => {
  const { admin, employee } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { docDate: '2027-01-08' });
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl('History', 'tab');
  await screen.findByText('Added');

  await editRecord(admin, '/documents', document, { docDate: '2027-01-05' });

  expect(await screen.findByText('Document date: 8 Jan 2027 → 5 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^Ewa Król · /)).toBeOnTheScreen();
});

test('says that the history needs a connection', async () => {
  const { employee } = await server.createTeam();
  const app = await openCompany(employee, await createCompany(employee));
  await app.setOnline(false);

  await pressControl(/Change history/);

  expect(await screen.findByText(/The history needs a connection/)).toBeOnTheScreen();
});

test('loads the history again after a failure', async () => {
  const { employee } = await server.createTeam();
  await openCompany(employee, await createCompany(employee));
  await server.addFault({ pathPrefix: '/history', status: 500 });
  await pressControl(/Change history/);

  await pressControl('Try again');

  expect(await screen.findByText('Name: Tartak Żywiec')).toBeOnTheScreen();
});

test('loads older entries on request', async () => {
  const { employee } = await server.createTeam();
  let company = await createCompany(employee);
  for (let index = 0; index < 50; index += 1) {
    company = await editRecord(employee, '/companies', company, { address: `Leśna ${index}` });
  }
  await openCompany(employee, company);
  await pressControl(/Change history/);

  await pressControl('Show more');

  expect(await screen.findByText('Added')).toBeOnTheScreen();
});
