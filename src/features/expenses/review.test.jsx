import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, pressSheetButton } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { listClaims, runClaimCommand, submitClaim } from '../../../test/server/fixtures/claims';
import { PDF_BYTES } from '../../../test/server/fixtures/documents';
import { createTemplate } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openAsApprover({ approver }, claim) {
  const app = await renderSignedInApp(server, approver);
  app.navigateTo('ClaimDetail', { id: claim.id });
  return app;
}

async function openRejectSheet() {
  const team = await server.createTeam();
  await openAsApprover(team, await submitClaim(team.employee));
  await pressControl('Reject');
  await screen.findByText('Reject this claim?');
  return team;
}

async function openStartSheet() {
  const team = await server.createTeam();
  await createTemplate(team.admin, { steps: [{ name: 'Board', assigneeRole: 'admin' }] });
  const app = await openAsApprover(team, await submitClaim(team.employee));
  await pressControl('More actions');
  await pressControl(/Start workflow/);
  return app;
}

function expectStatuses(user, statuses) {
  return waitFor(async () =>
    expect((await listClaims(user)).map(claim => claim.status)).toEqual(statuses),
  );
}

async function openPayments(claimCount) {
  const { admin, approver, employee } = await server.createTeam();
  for (let index = 0; index < claimCount; index += 1) {
    await runClaimCommand(approver, await submitClaim(employee), 'approve');
  }
  const { navigateTo } = await renderSignedInApp(server, admin);
  navigateTo('ClaimPayments');
  await pressControl(new RegExp(employee.displayName), 'checkbox');
  return employee;
}

test('acceptance check 7: shows a claim of 40.00 and 60.50 as approved, with a total of 100.50', async () => {
  const { employee, approver } = await server.createTeam();
  await submitClaim(employee, [{ amountGross: '40.00' }, { amountGross: '60.50' }]);
  await renderSignedInApp(server, approver);
  await pressControl('Pending approvals: 1');
  await pressControl(/^Trade fair/);

  await pressControl('Approve');

  expect(await screen.findByText('Approved · 2 lines')).toBeOnTheScreen();
  expect(screen.getAllByText(/^PLN\s100.50$/)).not.toHaveLength(0);
  await expectStatuses(employee, ['approved']);
});

test('lists a waiting claim under Team claims', async () => {
  const { employee, approver } = await server.createTeam();
  await submitClaim(employee);
  await renderSignedInApp(server, approver);
  await openTab('More');
  await pressControl(/1 team claim to approve/);

  await openTab(/Team claims/);

  expect(await screen.findByText('Waiting for you')).toBeOnTheScreen();
});

test('requires a reason for a rejection', async () => {
  await openRejectSheet();

  await pressSheetButton('Reject');

  expect(await screen.findByText('Say what needs to change.')).toBeOnTheScreen();
});

test('rejects a claim with a reason', async () => {
  const team = await openRejectSheet();
  await fillField('Reason', 'Wrong date');

  await pressSheetButton('Reject');

  await expectStatuses(team.employee, ['rejected']);
});

test('opens the receipt of a waiting claim offline', async () => {
  const team = await server.createTeam();
  const file = { fileName: 'Faktura.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES };
  const { fileKey } = await team.employee.api.uploadFile(file);
  const { platform, setOnline } = await openAsApprover(
    team,
    await submitClaim(team.employee, [{ receiptKey: fileKey }]),
  );
  await waitFor(() => expect(platform.files.listUris().join()).toContain(fileKey));
  await setOnline(false);

  await pressControl(/Meals/);

  expect(
    await screen.findByRole('button', { name: 'Share the file', disabled: false }),
  ).toBeOnTheScreen();
});

test('marks both lines of a possible duplicate', async () => {
  const team = await server.createTeam();

  await openAsApprover(team, await submitClaim(team.employee, [{}, {}]));

  expect(await screen.findAllByText(/^Possible duplicate/)).toHaveLength(2);
});

test('marks a claim as pending after an offline workflow start', async () => {
  const { setOnline } = await openStartSheet();
  await setOnline(false);

  await pressControl('Start');

  // One badge is the claim's, and one its workflow's.
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
});

test('delegates the decision to a workflow that the approver starts', async () => {
  await openStartSheet();

  await pressControl('Start');

  expect(await screen.findByText('In workflow · 1 line')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test("marks all of a claimant's claims as paid", async () => {
  const employee = await openPayments(2);
  await pressControl('Mark as paid');

  await pressControl('Yes, it’s paid');

  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
  await expectStatuses(employee, ['paid', 'paid']);
});

test('returns one approved claim with a reason', async () => {
  const employee = await openPayments(1);
  await pressControl('Return');
  await fillField('Reason', 'No tax ID');

  await pressSheetButton('Return');

  await expectStatuses(employee, ['rejected']);
});

test('warns offline that the claims to pay may be out of date', async () => {
  const { admin, approver, employee } = await server.createTeam();
  await runClaimCommand(approver, await submitClaim(employee), 'approve');
  const { navigateTo, setOnline } = await renderSignedInApp(server, admin);
  navigateTo('ClaimPayments');
  await screen.findByText(employee.displayName);

  await setOnline(false);

  expect(await screen.findByText(/someone may have paid these already/)).toBeOnTheScreen();
});

test('adds an expense category', async () => {
  const { admin } = await server.createTeam();
  (await renderSignedInApp(server, admin)).navigateTo('ExpenseCategories');
  await pressControl('New category');
  await fillField('Name', 'Advertising');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Advertising/ })).toBeOnTheScreen();
});

test("replaces a vehicle's rate with a later one", async () => {
  const { admin } = await server.createTeam();
  (await renderSignedInApp(server, admin)).navigateTo('MileageRates');
  await pressControl('New rate');
  await pressControl('Moped');
  await fillField('Rate per km', '0,5');

  await pressControl('Save');

  expect(await screen.findByText(/^0.5 PLN per km/)).toBeOnTheScreen();
  expect(screen.getByText('No longer used')).toBeOnTheScreen();
});
