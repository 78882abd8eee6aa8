import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { fillField, pressControl, pressSheetButton } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { fetchProcess, startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import { attachPdf } from '../../../test/server/fixtures/documents';
import { runStepCommand } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openStepAs(role, options) {
  const team = await server.createTeam();
  const { document, process } = await startInvoiceApproval(team, options);
  const app = await renderSignedInApp(server, team[role]);
  app.navigateTo('ProcessDetail', { id: process.id });
  await screen.findByText('History');
  return { team, app, document, process };
}

function waitForProcess({ team, process }, expectedFields) {
  return waitFor(async () =>
    expect(await fetchProcess(team.admin, process)).toMatchObject(expectedFields),
  );
}

test('acceptance check 3: approving step 1 activates step 2 and keeps the document in workflow', async () => {
  const fixture = await openStepAs('approver');

  await pressControl('Approve');

  expect(await screen.findByText(/^Ewa Król · due/)).toBeOnTheScreen();
  await waitForProcess(fixture, { steps: [{ status: 'approved' }, { status: 'active' }] });
  const document = await fixture.team.employee.api.get(`/documents/${fixture.document.id}`);
  expect(document.status).toBe('in_workflow');
});

test('acceptance check 4: rejecting with an empty comment is blocked with a message', async () => {
  const fixture = await openStepAs('approver');
  await pressControl('Reject');

  await pressSheetButton('Reject');

  expect(await screen.findByText('Add a comment to reject.')).toBeOnTheScreen();
  await waitForProcess(fixture, { status: 'running' });
});

test('rejects with a comment, which the history shows', async () => {
  const fixture = await openStepAs('approver');
  await pressControl('Reject');
  await fillField('Comment', 'The amount is wrong.');

  await pressSheetButton('Reject');

  expect(await screen.findByText('“The amount is wrong.”')).toBeOnTheScreen();
  await waitForProcess(fixture, { status: 'rejected' });
});

test('completes a task with a comment', async () => {
  const steps = [{ name: 'Check the delivery', kind: 'task', assigneeRole: 'approver' }];
  const fixture = await openStepAs('approver', { steps });
  await pressControl('Complete with a comment');
  await fillField('Comment', 'All boards arrived.');

  await pressSheetButton('Complete');

  await waitForProcess(fixture, {
    status: 'completed',
    steps: [{ status: 'done', comment: 'All boards arrived.' }],
  });
});

test('confirms an approval with a haptic signal', async () => {
  const { app } = await openStepAs('approver');

  await pressControl('Approve');

  await screen.findByText('Step approved');
  expect(app.platform.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('marks the linked document as pending after an offline rejection', async () => {
  const { app } = await openStepAs('approver');
  await app.setOnline(false);

  await pressControl('Reject');
  await fillField('Comment', 'The amount is wrong.');
  await pressSheetButton('Reject');

  const documentRow = await screen.findByRole('button', { name: 'INV/2027/1' });
  expect(await within(documentRow).findByText('Pending')).toBeOnTheScreen();
});

test('sends an offline approval after reconnecting', async () => {
  const fixture = await openStepAs('approver');
  await fixture.app.setOnline(false);
  await pressControl('Approve');
  await screen.findByText('Step approved. It will be sent when you’re online.');

  await fixture.app.setOnline(true);

  await waitForProcess(fixture, { steps: [{ status: 'approved' }, { status: 'active' }] });
});

test('offers no decision on a next step that the server has not confirmed', async () => {
  const steps = [
    { name: 'Approve the cost', assigneeRole: 'approver' },
    { name: 'Approve the payment', assigneeRole: 'approver' },
  ];
  const { app } = await openStepAs('approver', { steps });
  await app.setOnline(false);

  await pressControl('Approve');

  expect(await screen.findByText(/^You · approved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('refuses an approval of a document that changed meanwhile', async () => {
  const fixture = await openStepAs('approver');
  await fixture.app.setOnline(false);
  await pressControl('Approve');
  await screen.findByText(/^You · approved/);
  await act(() => attachPdf(fixture.team.employee, fixture.document));

  await fixture.app.setOnline(true);

  expect(await screen.findByText('Your change to Oak boards was overwritten')).toBeOnTheScreen();
  expect(await screen.findByText('Your turn')).toBeOnTheScreen();
  await waitForProcess(fixture, { steps: [{ status: 'active' }, { status: 'waiting' }] });
});

test('says in the history that an admin acted in the assignee’s place', async () => {
  await openStepAs('admin');

  await pressControl('Approve');

  expect(await screen.findByText(/^You in Marta Zielińska’s place · approved/)).toBeOnTheScreen();
});

test('offers an approval only to other approvers and admins', async () => {
  await openStepAs('approver');
  await pressControl('Reassign');

  await pressControl('Hand over to');

  expect(await screen.findByText('Administrator')).toBeOnTheScreen();
  expect(screen.queryByText('Employee')).not.toBeOnTheScreen();
  expect(screen.queryByText('Approver')).not.toBeOnTheScreen();
});

test('reassigns the step', async () => {
  const fixture = await openStepAs('approver');
  await pressControl('Reassign');
  await pressControl('Hand over to');
  fireEvent.press(await screen.findByText('Administrator'));
  await screen.findByRole('button', { name: 'Hand over to', value: { text: 'Ewa Król' } });

  await pressSheetButton('Reassign');

  expect(await screen.findByText(/^Reassigned from Marta Zielińska to Ewa Król/)).toBeOnTheScreen();
  await waitForProcess(fixture, { steps: [{ assigneeId: fixture.team.admin.id }, {}] });
});

test('lets the starter cancel with a reason', async () => {
  const fixture = await openStepAs('employee');
  await pressControl('More actions');
  await pressControl('Cancel workflow');
  await fillField('Reason', 'Sent twice.');

  await pressSheetButton('Cancel workflow');

  expect(await screen.findByText('“Sent twice.”')).toBeOnTheScreen();
  await waitForProcess(fixture, { status: 'cancelled', cancelReason: 'Sent twice.' });
});

test('shows no step buttons to a user who is neither assignee nor admin', async () => {
  await openStepAs('employee');

  expect(
    screen.queryByRole('button', { name: /^(Approve|Reject|Reassign)$/ }),
  ).not.toBeOnTheScreen();
});

test('keeps a typed comment when someone else decides the step meanwhile', async () => {
  const { team, process } = await openStepAs('approver');
  await pressControl('Reject');
  await fillField('Comment', 'The amount is wrong.');

  await act(() => runStepCommand(team.admin, process, 'approve'));

  await screen.findByText(/^Ewa Król in Marta Zielińska’s place/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('The amount is wrong.');
});

test('offers no approval while the linked document is not on the phone', async () => {
  const team = await server.createTeam();
  const app = await renderSignedInApp(server, team.approver);
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });
  await server.addFault({ method: 'GET', pathPrefix: '/documents', status: 500, count: null });
  const { process } = await startInvoiceApproval(team);

  app.navigateTo('ProcessDetail', { id: process.id });

  await screen.findByText('You can decide once the linked record has loaded.');
  expect(screen.queryByRole('button', { name: /^(Approve|Reject)/ })).not.toBeOnTheScreen();
});

test('a double tap on Approve queues one approval', async () => {
  const { app } = await openStepAs('approver');
  await app.setOnline(false);
  const button = await screen.findByRole('button', { name: 'Approve' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(/^You · approved/);
  app.navigateTo('Settings');
  expect(await screen.findByText(/^1 pending change/)).toBeOnTheScreen();
});
