import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createCompany } from '../../../test/server/fixtures/companies';
import { createContact, createOpportunity } from '../../../test/server/fixtures/crm';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openScreen(user, ...route) {
  const app = await renderSignedInApp(server, user);
  app.navigateTo(...route);
  return app;
}

function waitForServerRecords(user, path, expectedRecords) {
  return waitFor(async () =>
    expect((await user.api.get(path)).items).toMatchObject(expectedRecords),
  );
}

async function assignDocumentTask(owner, assigneeName) {
  const document = await createRegisteredDocument(owner);
  await openScreen(owner, 'DocumentDetail', { id: document.id });
  await pressControl('Add task');
  await fillField('Title', 'Check the boards');
  await pressControl('Assignee');
  await pressControl(assigneeName);
  await waitFor(() => expect(screen.getByLabelText('Assignee')).toHaveTextContent(assigneeName));
  await pressControl('Save');
  return document;
}

test('a task without a title shows the error under the field', async () => {
  const { employee } = await server.createTeam();
  await openScreen(employee, 'TaskForm');

  await pressControl('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a task added offline reaches the server with its priority and related company', async () => {
  const { employee } = await server.createTeam();
  const company = await createCompany(employee, { name: 'Hotel Bałtyk' });
  const app = await openScreen(employee, 'TaskForm');
  await app.setOnline(false);

  await fillField('Title', 'Send the offer');
  await pressControl('High', 'radio');
  await pressControl('Related to');
  await pressControl('Company', 'radio');
  await pressControl(/Hotel Bałtyk/);
  await screen.findByLabelText('Clear: Related to');
  await pressControl('Save');
  await screen.findByText('Task added');
  await app.setOnline(true);

  await waitForServerRecords(employee, '/tasks', [
    { title: 'Send the offer', priority: 'high', relatedType: 'company', relatedId: company.id },
  ]);
});

test.each([
  ['company', 'CompanyDetail', (_user, company) => company],
  ['contact', 'ContactDetail', createContact],
  ['opportunity', 'OpportunityDetail', createOpportunity],
])('a task added from a %s is listed there', async (relatedType, routeName, createRecord) => {
  const { employee } = await server.createTeam();
  const { id } = await createRecord(employee, await createCompany(employee));
  await openScreen(employee, routeName, { id });

  await pressControl('Add task');
  await fillField('Title', 'Call back');
  await pressControl('Save');

  expect(await screen.findByRole('checkbox', { name: 'Call back' })).toBeOnTheScreen();
  await waitForServerRecords(employee, '/tasks', [{ relatedType, relatedId: id }]);
});

test('a task on an expense claim opens that claim', async () => {
  const { employee } = await server.createTeam();
  const claim = await employee.api.post('/expenses', { id: randomUUID(), title: 'Trade fair' });
  const task = await createTask(employee, { relatedType: 'expense_claim', relatedId: claim.id });
  await openScreen(employee, 'TaskDetail', { id: task.id });

  await pressControl(/Trade fair/);

  expect(await screen.findByRole('checkbox', { name: task.title })).toBeOnTheScreen();
});

test('Home leads with an overdue task when no decision waits', async () => {
  const { employee } = await server.createTeam();
  await createTask(employee, { dueAt: '2026-01-01T12:00:00Z' });

  await renderSignedInApp(server, employee);

  expect(await screen.findByRole('button', { name: /Needs you first/ })).toHaveTextContent(
    /Send the sample/,
  );
});

test('accepting the share offer lets the assignee read the document', async () => {
  const { employee, colleague } = await server.createTeam();
  const document = await assignDocumentTask(employee, /Jan Maj/);

  await pressControl('Share');

  await waitForServerRecords(colleague, '/documents', [{ id: document.id }]);
});

test('declining the share offer saves the task and leaves the document private', async () => {
  const { employee, colleague } = await server.createTeam();
  await assignDocumentTask(employee, /Jan Maj/);

  await pressControl('Not now');

  await waitForServerRecords(colleague, '/tasks', [{ title: 'Check the boards' }]);
  expect((await colleague.api.get('/documents')).items).toEqual([]);
});

test('a task for a reader of the document is listed on it without a share offer', async () => {
  const { employee } = await server.createTeam();

  await assignDocumentTask(employee, /Marta Zielińska/);

  expect(await screen.findByRole('checkbox', { name: 'Check the boards' })).toBeOnTheScreen();
  expect(screen.queryByText('Share the document too?')).not.toBeOnTheScreen();
});

test('a related document that the assignee may not read shows only its kind', async () => {
  const { employee, colleague } = await server.createTeam();
  const document = await createRegisteredDocument(employee, { title: 'Salaries' });
  const task = await createTask(employee, {
    assigneeId: colleague.id,
    relatedType: 'document',
    relatedId: document.id,
  });

  await openScreen(colleague, 'TaskDetail', { id: task.id });

  expect(await screen.findByText('It was deleted, or it isn’t shared with you.')).toBeOnTheScreen();
  expect(screen.queryByText(/Salaries/)).not.toBeOnTheScreen();
});

test("the assignee's manager can neither change nor complete a task", async () => {
  const { approver, employee } = await server.createTeam();
  const task = await createTask(employee);

  await openScreen(approver, 'TaskDetail', { id: task.id });

  await screen.findByRole('heading', { name: task.title });
  expect(screen.queryByRole('button', { name: /More actions|Mark as done/ })).not.toBeOnTheScreen();
});

test('the creator edits a task', async () => {
  const { employee } = await server.createTeam();
  await openScreen(employee, 'TaskDetail', { id: (await createTask(employee)).id });

  await pressControl('More actions');
  await pressControl(/Edit/);
  await fillField('Title', 'Send two samples');
  await pressControl('Save');

  await waitForServerRecords(employee, '/tasks', [{ title: 'Send two samples', dueAt: null }]);
});

test('a task is deleted after confirmation', async () => {
  const { employee } = await server.createTeam();
  await openScreen(employee, 'TaskDetail', { id: (await createTask(employee)).id });

  await pressControl('More actions');
  await pressControl(/Delete/);
  await screen.findByText('Delete this task?');
  await pressControl('Delete');

  await screen.findByText('Task deleted');
  await waitForServerRecords(employee, '/tasks', []);
});
