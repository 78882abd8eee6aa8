import { screen, waitFor, within } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createContact } from '../../../test/server/fixtures/crm';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { setUpDevices } from '../../../test/sync/setUpDevices';
import { selectRecords } from '../../sync/overlay';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

async function openContacts(user) {
  const app = await renderSignedInApp(server, user);
  await openTab('CRM');
  await openTab('Contacts');
  return app;
}

async function fillNewContact() {
  await pressControl('Add contact');
  await fillField('Full name', 'Joanna Mazur');
  await pressControl('Company');
  await pressControl(/Hotel Bałtyk/);
  await screen.findByRole('button', { name: 'Company', value: { text: 'Hotel Bałtyk' } });
}

test('acceptance check 8: a contact created offline is pending, then reaches a second device', async () => {
  const { employee, colleague } = await server.createTeam();
  await createCompany(employee, { name: 'Hotel Bałtyk' });
  const secondDevice = await startDevice(colleague);
  const { setOnline } = await openContacts(employee);
  await setOnline(false);
  await fillNewContact();
  await pressControl('Save');
  const row = await screen.findByRole('button', { name: 'Joanna Mazur' });
  expect(within(row).getByText('Pending')).toBeOnTheScreen();

  await setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(screen.getByText('Joanna Mazur')).toBeOnTheScreen();
  await secondDevice.syncNow();
  expect(selectRecords(secondDevice.getState(), 'contact')).toMatchObject([
    { name: 'Joanna Mazur' },
  ]);
});

test('acceptance check 9: the phone "601 234 567" is saved as +48601234567', async () => {
  const { employee } = await server.createTeam();
  await createCompany(employee, { name: 'Hotel Bałtyk' });
  await openContacts(employee);
  await fillNewContact();
  await fillField('Phone', '601 234 567');

  await pressControl('Save');

  await pressControl('+48 601 234 567');
  expect(await screen.findByText('+48601234567')).toBeOnTheScreen();
  expect((await employee.api.get('/contacts')).items).toMatchObject([{ phone: '+48601234567' }]);
});

test('names each invalid field while offline', async () => {
  const { employee } = await server.createTeam();
  const { setOnline } = await openContacts(employee);
  await setOnline(false);
  await pressControl('Add contact');
  await fillField('Phone', '12');
  await fillField('E-mail', 'joanna@hotel');

  await pressControl('Save');

  expect(await screen.findByText('Enter a phone number such as 601 234 567.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an address such as anna@example.pl.')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
});

test.each([
  ['Call', 'tel:+48601234567'],
  ['Write', 'mailto:joanna%3Fcc%3Dx@example.pl'],
])('%s opens %s', async (label, expectedUrl) => {
  const { employee } = await server.createTeam();
  const fields = { phone: '601 234 567', email: 'joanna?cc=x@example.pl' };
  const { id } = await createContact(employee, await createCompany(employee), fields);
  const { platform, navigateTo } = await renderSignedInApp(server, employee);
  navigateTo('ContactDetail', { id });

  await pressControl(label);

  expect(platform.system.openedUrls).toEqual([expectedUrl]);
});

test('clears a company that is deleted while the form is open', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee, { name: 'Hotel Bałtyk' });
  await openContacts(employee);
  await fillNewContact();

  await employee.api.delete(`/companies/${company.id}`);

  await waitFor(() => expect(screen.queryByText('Hotel Bałtyk')).not.toBeOnTheScreen());
});
