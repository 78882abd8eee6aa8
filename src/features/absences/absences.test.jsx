import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pickDate, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

function setAbsence(user, substitute) {
  const dates = { startDate: '2027-01-12', endDate: '2027-01-15' };
  return user.api.post(`/users/${user.id}/set-absence`, { substituteId: substitute.id, ...dates });
}

async function fetchAbsence(user) {
  return (await user.api.get('/users/me')).absence;
}

async function openOwnAbsence(user) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo('Settings');
  await pressControl(/^Out of office/);
  return app;
}

async function chooseSubstitute(user) {
  await pressControl(/^Substitute/);
  await pressControl(new RegExp(user.displayName));
  const field = screen.getByRole('button', { name: 'Substitute' });
  await waitFor(() => expect(field).toHaveTextContent(user.displayName, { exact: false }));
}

test('sends an absence that was set offline on reconnect', async () => {
  const { admin, approver } = await server.createTeam();
  const { setOnline } = await openOwnAbsence(approver);
  await setOnline(false);
  await chooseSubstitute(admin);

  await pressControl('Save');
  await screen.findByRole('button', { name: 'Out of office, Until 12 Jan' });
  await setOnline(true);

  await waitFor(async () => expect((await fetchAbsence(approver))?.substituteId).toBe(admin.id));
});

test('lets an admin set an absence from the user’s screen', async () => {
  const { admin, approver } = await server.createTeam();
  const { navigateTo } = await renderSignedInApp(server, admin);
  navigateTo('UserDetail', { id: approver.id });
  await pressControl('Out of office, Off');
  await chooseSubstitute(admin);

  await pressControl('Save');

  await waitFor(async () => expect((await fetchAbsence(approver))?.substituteId).toBe(admin.id));
});

test('warns that an employee cannot take an approver’s approvals', async () => {
  const { approver, employee } = await server.createTeam();
  await openOwnAbsence(approver);

  await chooseSubstitute(employee);

  expect(screen.getByText(/Piotr Lis can’t approve/)).toBeOnTheScreen();
});

test('moves the last day along with a later first day', async () => {
  await openOwnAbsence((await server.createTeam()).approver);

  await pickDate('First day', new Date(2027, 1, 1));

  expect(await screen.findAllByText('1 Feb 2027')).toHaveLength(2);
});

test('ends an absence early after a confirmation', async () => {
  const { admin, approver } = await server.createTeam();
  await setAbsence(approver, admin);
  await openOwnAbsence(approver);

  await pressControl('End now');
  await pressControl('End absence');

  await waitFor(async () => expect(await fetchAbsence(approver)).toBeNull());
});

test('says in the substitute’s inbox whose step it is', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await setAbsence(team.approver, team.admin);
  await renderSignedInApp(server, team.admin);

  await openTab('Workflow');

  expect(await screen.findByText(/In place of Marta Zielińska/)).toBeOnTheScreen();
});

test('says on Home who substitutes for an absent user', async () => {
  const { admin, approver } = await server.createTeam();
  await setAbsence(approver, admin);

  await renderSignedInApp(server, approver);

  expect(await screen.findByText('Ewa Król is your substitute.')).toBeOnTheScreen();
});
