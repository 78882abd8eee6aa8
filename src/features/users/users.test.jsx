import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openAsAdmin(admin, ...route) {
  const app = await renderSignedInApp(server, admin);
  app.navigateTo(...route);
  return app;
}

async function submitNewUser(email) {
  await fillField('Full name', 'Łucja Żak');
  await fillField('E-mail', email);
  await pressControl('Save');
}

async function chooseUser(fieldName, user) {
  await pressControl(fieldName);
  await pressControl(new RegExp(user.displayName));
  await screen.findByRole('button', { name: fieldName, value: { text: user.displayName } });
}

test('shares the activation link of a new user', async () => {
  const { admin } = await server.createTeam();
  const { platform } = await openAsAdmin(admin, 'UserForm');
  await submitNewUser('lucja@example.pl');

  await pressControl('Share activation link');

  await waitFor(() =>
    expect(platform.sharing.sharedTexts).toEqual([
      expect.stringMatching(/\/auth\/activate\?token=\S+$/),
    ]),
  );
});

test("adds a user once when the first attempt's response is lost", async () => {
  const { admin } = await server.createTeam();
  await openAsAdmin(admin, 'UserForm');
  await server.addFault({ type: 'drop', method: 'POST', pathPrefix: '/users' });
  await submitNewUser('lucja@example.pl');
  await screen.findByText(/The server didn’t answer/);

  await pressControl('Save');

  await screen.findByText('Not activated yet');
  expect((await admin.api.get('/users', { q: 'lucja' })).items).toHaveLength(1);
});

test('shows a used e-mail address under its field', async () => {
  const { admin, employee } = await server.createTeam();
  await openAsAdmin(admin, 'UserForm');

  await submitNewUser(employee.email);

  expect(await screen.findByText(/already has this address/)).toBeOnTheScreen();
});

test('says that adding a user needs a connection', async () => {
  const { admin } = await server.createTeam();
  const app = await openAsAdmin(admin, 'UserForm');
  await app.setOnline(false);

  await submitNewUser('lucja@example.pl');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('gives a user another role', async () => {
  const { admin, employee } = await server.createTeam();
  await openAsAdmin(admin, 'UserForm', { id: employee.id });

  await pressControl('Approver', 'radio');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await admin.api.get(`/users/${employee.id}`)).toMatchObject({ role: 'approver' }),
  );
});

test('refuses to demote the last admin', async () => {
  const { admin } = await server.createTeam();
  await openAsAdmin(admin, 'UserForm', { id: admin.id });

  await pressControl('Approver', 'radio');
  await pressControl('Save');

  expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
});

test('refuses a manager cycle', async () => {
  const { admin, approver } = await server.createTeam();
  const { updatedAt } = await admin.api.get(`/users/${approver.id}`);
  await admin.api.patch(`/users/${approver.id}`, { managerId: admin.id, baseUpdatedAt: updatedAt });
  await openAsAdmin(admin, 'UserForm', { id: admin.id });

  await chooseUser('Manager', approver);
  await pressControl('Save');

  expect(await screen.findByText(/reports to the one you’re editing/)).toBeOnTheScreen();
});

test("hands a deactivated manager's team to the successor", async () => {
  const { admin, approver, employee } = await server.createTeam();
  await openAsAdmin(admin, 'UserDetail', { id: approver.id });
  await pressControl(/Deactivate account/);
  await chooseUser('Successor', admin);

  await pressControl('Deactivate');

  await screen.findByText('Deactivated');
  expect((await employee.api.get('/users/me')).managerId).toBe(admin.id);
});

test("opens a user's manager", async () => {
  const { admin, approver, employee } = await server.createTeam();
  await openAsAdmin(admin, 'UserDetail', { id: employee.id });

  await pressControl(/^Manager/);

  expect(await screen.findByRole('heading', { name: approver.displayName })).toBeOnTheScreen();
});

test('reactivates a user', async () => {
  const { admin, employee } = await server.createTeam();
  await admin.api.post(`/users/${employee.id}/deactivate`, { successorId: admin.id });
  await openAsAdmin(admin, 'UserDetail', { id: employee.id });

  await pressControl('Reactivate');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
