import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { startInvoiceApproval } from '../../../test/server/fixtures/approvals';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { createTemplate } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openProcessForm() {
  const team = await server.createTeam();
  await createTemplate(team.admin);
  const app = await renderSignedInApp(server, team.employee);
  await openTab('Workflow');
  await pressControl('Start a process');
  await pressControl('Template');
  await pressControl(/^Two-step approval/, 'radio');
  await screen.findByText('Marta Zielińska · 2 days');
  return { team, app };
}

async function openStartSheet() {
  const team = await server.createTeam();
  await createTemplate(team.admin);
  const document = await createRegisteredDocument(team.employee);
  const app = await renderSignedInApp(server, team.employee);
  app.navigateTo('DocumentDetail', { id: document.id });
  await pressControl('Start workflow');
  await pressControl('Template');
  await pressControl(/^Two-step approval/, 'radio');
  await screen.findByText('Marta Zielińska · 2 days');
}

test('shows a new step on the open inbox without a refresh', async () => {
  const team = await server.createTeam();
  await renderSignedInApp(server, team.approver);
  await openTab('Workflow');
  await screen.findByText('Nothing is waiting for you');

  await act(() => startInvoiceApproval(team));

  expect(await screen.findByText('Approve the cost')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'For me · 1' })).toBeOnTheScreen();
});

test('marks an overdue step with the red tone', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await renderSignedInApp(server, team.approver, { now: '2027-01-16T09:00:00Z' });

  await openTab('Workflow');

  await screen.findByText('2 days late');
  expect(screen.UNSAFE_getByProps({ label: '2 days late' }).props.tone).toBe('overdue');
});

test('lists a direct report’s overdue process under Team', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await renderSignedInApp(server, team.approver, { now: '2027-01-16T09:00:00Z' });
  await openTab('Workflow');

  await openTab('Team');

  expect(await screen.findByText('INV/2027/1 · Approve the cost')).toBeOnTheScreen();
  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

test('starts a process with no target', async () => {
  const { team } = await openProcessForm();
  await fillField('Title', 'New sanding belts');

  await pressControl('Start');

  expect(await screen.findByText(/^Marta Zielińska · due/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await team.approver.api.get('/workflow/instances')).items).toMatchObject([
      { title: 'New sanding belts', targetType: 'none', status: 'running' },
    ]),
  );
});

test('requires a title for a process with no target', async () => {
  await openProcessForm();

  await pressControl('Start');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('shows a process started offline as not yet assigned', async () => {
  const { app } = await openProcessForm();
  await fillField('Title', 'New sanding belts');
  await app.setOnline(false);

  await pressControl('Start');

  expect(await screen.findAllByText('Assigned once this is sent')).toHaveLength(2);
});

test('starts the chosen workflow on a document', async () => {
  await openStartSheet();

  await pressControl('Start');

  expect(await screen.findByText(/^Marta Zielińska · due/)).toBeOnTheScreen();
});

test('lists other people’s running processes for an admin under Whole company', async () => {
  const team = await server.createTeam();
  await startInvoiceApproval(team);
  await renderSignedInApp(server, team.admin);
  await openTab('Workflow');
  await openTab('Team');

  await pressControl('Whole company', 'checkbox');

  expect(await screen.findByText('INV/2027/1 · Approve the cost')).toBeOnTheScreen();
});

test('shows a document as in workflow between the start’s response and the next pull', async () => {
  await openStartSheet();
  await server.addFault({ method: 'GET', pathPrefix: '/sync', status: 500, count: null });

  await pressControl('Start');

  await screen.findByText('Workflow started');
  expect(screen.queryByRole('button', { name: 'Start workflow' })).not.toBeOnTheScreen();
});

test('a press on the tab clears the approvals filter', async () => {
  const team = await server.createTeam();
  const steps = [{ name: 'Check the delivery', kind: 'task', assigneeRole: 'approver' }];
  await startInvoiceApproval(team, { steps });
  await renderSignedInApp(server, team.approver);
  await pressControl('Pending approvals: 0');
  await screen.findByText('Approvals only');

  await openTab('Workflow');

  expect(await screen.findByText('Check the delivery')).toBeOnTheScreen();
});
