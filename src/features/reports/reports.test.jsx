import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pickDate, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import { runClaimCommand, submitClaim } from '../../../test/server/fixtures/claims';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createOpportunity } from '../../../test/server/fixtures/crm';
import { runStepCommand } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { listAllowedRoutes } from '../../navigation/routes';

const server = setUpTestServer();

const LINES = [
  { date: '2026-12-03', amountGross: '60.50', description: 'Lunch in December' },
  { date: '2027-01-08', amountGross: '40.00', description: 'Lunch in January' },
];

async function createSpendingTeam(lines = LINES) {
  const team = await server.createTeam();
  await runClaimCommand(team.approver, await submitClaim(team.employee, lines), 'approve');
  return team;
}

async function openReports(user) {
  const app = await renderSignedInApp(server, user);
  await openTab('More');
  await pressControl(/^Reports/);
  return app;
}

async function choosePeriod(name) {
  await pressControl('Last 6 months');
  await pressControl(name, 'radio');
}

test("lists only a month's expenses behind its column", async () => {
  await openReports((await createSpendingTeam()).approver);

  await pressControl('December 2026: PLN 60.50');

  expect(await screen.findByText('Lunch in December')).toBeOnTheScreen();
  expect(screen.queryByText('Lunch in January')).not.toBeOnTheScreen();
});

test('opens the claim of an expense behind a category', async () => {
  await openReports((await createSpendingTeam()).approver);
  await pressControl(/^Meals/);

  await pressControl(/Lunch in January/);

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  const lines = Array.from({ length: 51 }, () => ({ amountGross: '1.00' }));
  await openReports((await createSpendingTeam(lines)).approver);
  await pressControl(/Total spent/);
  await screen.findByText('51');
  const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

  await waitFor(() => {
    getList().props.onEndReached();
    expect(getList().props.data).toHaveLength(51);
  });
});

test('shows the empty state for a period without spending', async () => {
  await openReports((await createSpendingTeam([LINES[1]])).approver);

  await choosePeriod('Last year');

  expect(await screen.findByText('No spending in this period')).toBeOnTheScreen();
});

test('reports a custom period', async () => {
  await openReports((await createSpendingTeam()).approver);
  await screen.findByText('By month');
  await choosePeriod('Custom period');

  await pickDate(/^From/, new Date(2026, 11, 4));
  await pressControl('Show');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Total spent/ })).toHaveTextContent(/PLN\s40.00/),
  );
});

test('rejects a custom period that ends before it starts', async () => {
  await openReports((await createSpendingTeam()).approver);
  await screen.findByText('By month');
  await choosePeriod('Custom period');

  await pickDate(/^To(,|:|$)/, new Date(2020, 0, 1));
  await pressControl('Show');

  expect(await screen.findByText('The last day can’t be before the first.')).toBeOnTheScreen();
});

test("lists the opportunities behind one currency's win rate", async () => {
  const { approver, employee } = await server.createTeam();
  const company = await createCompany(employee);
  await createOpportunity(employee, company, { title: 'Won in Poland', stage: 'won' });
  await createOpportunity(employee, company, {
    title: 'Lost abroad',
    stage: 'lost',
    currency: 'EUR',
  });
  await openReports(approver);
  await openTab('Pipeline');

  await pressControl('EUR', 'radio');
  await pressControl(/0 won of 1 closed/);

  expect(await screen.findByText('Lost abroad')).toBeOnTheScreen();
  expect(screen.queryByText('Won in Poland')).not.toBeOnTheScreen();
});

test("lists the process behind a step's average time", async () => {
  const team = await server.createTeam();
  const { process } = await startInvoiceApproval(team);
  await runStepCommand(team.approver, process, 'approve');
  await openReports(team.approver);
  await openTab('Workflow');

  await pressControl(/1 finished step/);

  expect(
    await screen.findByRole('button', { name: /Marta Zielińska · finished/ }),
  ).toHaveTextContent(process.title, { exact: false });
});

test('loads the report once the phone is back online', async () => {
  const app = await renderSignedInApp(server, (await createSpendingTeam()).approver);
  await app.setOnline(false);
  app.navigateTo('Reports');
  await screen.findByText(/^Reports need a connection/);

  await app.setOnline(true);

  expect(await screen.findByText('By month')).toBeOnTheScreen();
});

test('keeps the figures with a notice after going offline', async () => {
  const app = await openReports((await createSpendingTeam()).approver);
  await screen.findByText('By month');

  await app.setOnline(false);

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('By month')).toBeOnTheScreen();
});

test('retries after a server error', async () => {
  const { approver } = await createSpendingTeam();
  await server.addFault({ pathPrefix: '/reports', status: 500 });
  await openReports(approver);
  await screen.findByRole('button', { name: 'Try again' });
  await server.clearFaults();

  await pressControl('Try again');

  expect(await screen.findByText('By month')).toBeOnTheScreen();
});

test('gives an employee no report route', () => {
  const routeNames = listAllowedRoutes({ role: 'employee' }).map(route => route.name);

  expect(routeNames.filter(name => name.startsWith('Report'))).toEqual([]);
});
