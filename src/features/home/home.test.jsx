import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { runStepCommand } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const URGENT_APPROVAL = { name: 'Approve the repair', assigneeRole: 'approver', dueDays: 1 };
const TASK = { name: 'Check the delivery', kind: 'task', assigneeRole: 'approver' };

test('says so when nothing waits', async () => {
  const { employee } = await server.createTeam();

  await renderSignedInApp(server, employee);

  expect(await screen.findByText('Nothing needs you right now')).toBeOnTheScreen();
});

test('approves the most urgent step in two taps', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await startInvoiceApproval(team, { title: 'Saw service', steps: [URGENT_APPROVAL] });
  await renderSignedInApp(server, team.approver);

  await pressControl(/Approve the repair: Saw service/);
  await pressControl('Approve');

  expect(await screen.findByText('Step approved')).toBeOnTheScreen();
});

test('leads an admin from an overdue invoice to Finance', async () => {
  const { admin, employee } = await server.createTeam();
  await createRegisteredDocument(employee, { docDate: '2026-12-01', dueDate: '2026-12-15' });
  await renderSignedInApp(server, admin);

  await pressControl(/Payments are waiting/);

  expect(await screen.findByRole('heading', { name: 'Finance' })).toBeOnTheScreen();
});

test('counts late approvals', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await startInvoiceApproval(team, { steps: [URGENT_APPROVAL] });

  await renderSignedInApp(server, team.approver, { now: '2027-01-13T12:00:00Z' });

  expect(await screen.findByLabelText('Pending approvals: 2, 1 late')).toBeOnTheScreen();
});

test('the approvals counter opens the approvals without the tasks', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await startInvoiceApproval(team, { steps: [TASK] });
  await renderSignedInApp(server, team.approver);

  await pressControl('Pending approvals: 1');

  expect(await screen.findByText('Approve the cost')).toBeOnTheScreen();
  expect(screen.queryByText('Check the delivery')).not.toBeOnTheScreen();
});

test('counts the documents that await a task or an approval', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await startInvoiceApproval(team, { steps: [TASK] });

  await renderSignedInApp(server, team.approver);

  expect(await screen.findByLabelText('Documents awaiting me: 2')).toBeOnTheScreen();
});

test('shows a notice while offline', async () => {
  const { employee } = await server.createTeam();
  const app = await renderSignedInApp(server, employee);

  await app.setOnline(false);

  expect(await screen.findByText('You’re offline. You can keep working.')).toBeOnTheScreen();
});

test('shows a notice when the server refused a change', async () => {
  const team = await server.createTeam();
  const { process } = await startInvoiceApproval(team);
  const app = await renderSignedInApp(server, team.approver);
  await app.setOnline(false);
  await pressControl(/Approve the cost: Oak boards/);
  await pressControl('Approve');
  await pressControl('Back');
  await act(() => runStepCommand(team.admin, process, 'approve'));

  await app.setOnline(true);

  expect(await screen.findByText('1 change needs your attention')).toBeOnTheScreen();
});
