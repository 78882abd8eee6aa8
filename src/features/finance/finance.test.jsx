import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { runClaimCommand, submitClaim } from '../../../test/server/fixtures/claims';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function createFinanceTeam() {
  const team = await server.createTeam();
  const path = `/users/${team.colleague.id}`;
  const { updatedAt } = await team.admin.api.get(path);
  await team.admin.api.patch(path, { canManageFinance: true, baseUpdatedAt: updatedAt });
  return { ...team, accountant: team.colleague };
}

function expectField(user, path, field, expected) {
  return waitFor(async () => expect((await user.api.get(path))[field]).toBe(expected));
}

test("gives the finance permission in the user's form", async () => {
  const { admin, employee } = await server.createTeam();
  const { navigateTo } = await renderSignedInApp(server, admin);
  navigateTo('UserForm', { id: employee.id });

  fireEvent(await screen.findByLabelText('Handles finance'), 'valueChange', true);
  await pressControl('Save');

  await expectField(admin, `/users/${employee.id}`, 'canManageFinance', true);
});

test("counts overdue invoices on an accountant's Finance screen", async () => {
  const { accountant, employee } = await createFinanceTeam();
  await createRegisteredDocument(employee, { dueDate: '2027-01-09' });
  await createRegisteredDocument(employee, { dueDate: '2027-02-01' });
  await renderSignedInApp(server, accountant);
  await openTab(/^More/);

  await pressControl(/^Finance/);

  expect(
    await screen.findByRole('button', { name: 'Unpaid invoices: 2, 1 late' }),
  ).toBeOnTheScreen();
});

test('says how late an overdue invoice is', async () => {
  const { admin } = await server.createTeam();
  await createRegisteredDocument(admin, { dueDate: '2027-01-09' });
  const { navigateTo } = await renderSignedInApp(server, admin);

  navigateTo('UnpaidInvoices');

  expect(await screen.findByText('3 days late')).toBeOnTheScreen();
});

test('sends a payment that was marked offline', async () => {
  const { accountant, employee } = await createFinanceTeam();
  const { id } = await createRegisteredDocument(employee);
  const { navigateTo, setOnline } = await renderSignedInApp(server, accountant);
  await setOnline(false);
  navigateTo('DocumentDetail', { id });
  await pressControl('Mark as paid');
  await screen.findByText('Paid');

  await setOnline(true);

  await expectField(employee, `/documents/${id}`, 'paidBy', accountant.id);
});

test("undoes a payment from the invoice's menu", async () => {
  const { accountant, employee } = await createFinanceTeam();
  const { id } = await createRegisteredDocument(employee);
  await accountant.api.post(`/documents/${id}/mark-paid`);
  const { navigateTo } = await renderSignedInApp(server, accountant);
  navigateTo('DocumentDetail', { id });

  await pressControl('More actions');
  await pressControl(/^Mark as unpaid/);

  await expectField(employee, `/documents/${id}`, 'paidAt', null);
});

test("keeps an accountant's own claim off their payments", async () => {
  const { accountant, admin } = await createFinanceTeam();
  await runClaimCommand(admin, await submitClaim(accountant), 'approve');
  const { navigateTo } = await renderSignedInApp(server, accountant);

  navigateTo('ClaimPayments');

  await screen.findByText('Your own claims are marked as paid by someone else.');
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test("shares last month's package", async () => {
  const { accountant, employee } = await createFinanceTeam();
  await createRegisteredDocument(employee, { docDate: '2026-12-15' });
  const { navigateTo, platform } = await renderSignedInApp(server, accountant);
  navigateTo('MonthEnd');

  await pressControl('Export package');

  await waitFor(() =>
    expect(platform.sharing.sharedFiles).toMatchObject([
      { fileName: 'Month-end 2026-12-01_2026-12-31.zip', mimeType: 'application/zip' },
    ]),
  );
});
