import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import {
  createActivity,
  createContact,
  createOpportunity,
} from '../../../test/server/fixtures/crm';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openCompany(user, { id }) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('CompanyDetail', { id });
  return app;
}

test('finds Łódź with the search lodz while offline', async () => {
  const { employee } = await server.createTeam();
  await createCompany(employee, { name: 'Galeria Łódź' });
  await createCompany(employee, { name: 'Hotel Bałtyk' });
  const { setOnline } = await renderSignedInApp(server, employee);
  await setOnline(false);
  await openTab('CRM');
  await pressControl('Search CRM');

  await fillField('Search', 'lodz');

  await waitFor(() => expect(screen.queryByText('Hotel Bałtyk')).not.toBeOnTheScreen());
  expect(screen.getByText('Galeria Łódź')).toBeOnTheScreen();
});

test('logs a call in four taps from Home', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  await renderSignedInApp(server, employee);

  await pressControl('Log call');
  await pressControl('Company');
  await pressControl(/Tartak Żywiec/);
  await screen.findByRole('button', { name: 'Company', value: { text: company.name } });
  await fillField('Notes', 'Oak is back in stock.');
  await pressControl('Save');

  await waitFor(async () =>
    expect((await employee.api.get('/activities')).items).toMatchObject([
      { companyId: company.id, type: 'call', body: 'Oak is back in stock.' },
    ]),
  );
});

test('merges the linked records into the timeline', async () => {
  const { employee, colleague } = await server.createTeam();
  const company = await createCompany(employee);
  await createActivity(colleague, company, { body: 'Wants a walnut sample.' });
  await createOpportunity(colleague, company, { stage: 'proposal' });
  await createRegisteredDocument(employee, { title: 'Own invoice', counterpartyId: company.id });

  await openCompany(employee, company);

  expect(await screen.findByText('Wants a walnut sample.')).toBeOnTheScreen();
  expect(screen.getByText('New opportunity: Proposal')).toBeOnTheScreen();
  expect(screen.getByText('Own invoice')).toBeOnTheScreen();
});

test("opens the contact from a colleague's activity", async () => {
  const { employee, colleague } = await server.createTeam();
  const company = await createCompany(employee);
  const contact = await createContact(employee, company, { email: 'joanna@example.pl' });
  await createActivity(colleague, company, { contactId: contact.id, body: 'Wants a sample.' });
  await openCompany(employee, company);

  await pressControl(/Wants a sample/);

  expect(await screen.findByRole('button', { name: 'Write' })).toBeOnTheScreen();
});

test("opens the counterparty's company from a document", async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee, { taxId: '5260250274' });
  const { id } = await createRegisteredDocument(employee, { counterpartyId: company.id });
  const { navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('DocumentDetail', { id });

  await pressControl('Tartak Żywiec');

  expect(await screen.findByText('NIP 526-025-02-74')).toBeOnTheScreen();
});

test('deletes an unused company after confirmation', async () => {
  const { employee } = await server.createTeam();
  await openCompany(employee, await createCompany(employee));

  await pressControl('More actions');
  await pressControl('Delete company');
  await pressControl('Delete');

  await waitFor(async () => expect((await employee.api.get('/companies')).items).toEqual([]));
});

test('restores an archived company', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee);
  await employee.api.post(`/companies/${company.id}/archive`);
  await openCompany(employee, company);

  await pressControl('Restore');

  await waitFor(async () =>
    expect((await employee.api.get(`/companies/${company.id}`)).active).toBe(true),
  );
});
