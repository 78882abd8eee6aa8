import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openCompanyPicker(user) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('DocumentForm');
  await pressControl('Counterparty');
  return app;
}

test('creates a company offline from the typed name, and selects it', async () => {
  const { employee } = await server.createTeam();
  const { setOnline } = await openCompanyPicker(employee);
  await setOnline(false);

  fireEvent.changeText(screen.getByPlaceholderText('Name, tax ID or city'), 'Hotel Bałtyk');
  await pressControl('Add company');
  await pressControl('Save company');

  expect(
    await screen.findByRole('button', { name: 'Counterparty', value: { text: 'Hotel Bałtyk' } }),
  ).toBeOnTheScreen();
});

test('saves a tax ID with a wrong checksum after a hint', async () => {
  const { employee } = await server.createTeam();
  await openCompanyPicker(employee);
  await pressControl('Add company');
  await fillField('Company name', 'Hotel Bałtyk');
  await fillField('Tax ID (NIP)', '526-025-02-75');
  await screen.findByText(/its check digit doesn’t match/);

  await pressControl('Save company');

  await waitFor(async () =>
    expect((await employee.api.get('/companies')).items).toMatchObject([{ taxId: '5260250275' }]),
  );
});

test('names the company that already has the tax ID', async () => {
  const { employee } = await server.createTeam();
  await createCompany(employee, { name: 'Tartak Żywiec', taxId: '5260250274' });
  await openCompanyPicker(employee);
  await pressControl('Add company');

  await fillField('Tax ID (NIP)', 'PL 526 025 02 74');

  expect(await screen.findByText(/^Tartak Żywiec already has this tax ID/)).toBeOnTheScreen();
});
