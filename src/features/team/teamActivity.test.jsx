import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createRegisteredDocument } from '../../../test/server/fixtures/documents';
import { completeTask, createTask } from '../../../test/server/fixtures/tasks';
import { createTemplate, startProcess } from '../../../test/server/fixtures/workflow';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { listAllowedRoutes } from '../../navigation/routes';

const server = setUpTestServer();

async function openTeamActivity(user) {
  const app = await renderSignedInApp(server, user);
  await app.setOnline(false);
  await openTab('More');
  await pressControl(/Team activity/);
}

async function assignStep({ admin, employee }) {
  const steps = [{ name: 'Count the stock', kind: 'task', assigneeUserId: employee.id }];
  const template = await createTemplate(admin, { steps });
  await startProcess(employee, { template, document: await createRegisteredDocument(employee) });
}

test("counts a direct report's open and overdue work offline", async () => {
  const team = await server.createTeam();
  await assignStep(team);
  await createTask(team.employee, { dueAt: '2026-01-01T12:00:00Z' });
  await createTask(team.employee);

  await openTeamActivity(team.approver);

  expect(await screen.findByRole('button', { name: /1 step · 2 tasks/ })).toHaveTextContent(
    /Piotr Lis.*1 late/,
  );
});

test("opens a direct report's step", async () => {
  const team = await server.createTeam();
  await assignStep(team);
  await openTeamActivity(team.approver);

  await pressControl(/1 step/);
  await pressControl(/Count the stock/);

  expect(await screen.findByText('Two-step approval', { exact: false })).toBeOnTheScreen();
});

test('opens a task from the recent work', async () => {
  const { approver, employee } = await server.createTeam();
  const task = await completeTask(employee, await createTask(employee));
  await openTeamActivity(approver);

  await pressControl(/Task done/);

  expect(await screen.findByRole('heading', { name: task.title })).toBeOnTheScreen();
});

test('explains the empty screen to an admin without direct reports', async () => {
  await openTeamActivity((await server.createTeam()).admin);

  expect(await screen.findByText('Nobody reports to you')).toBeOnTheScreen();
});

test('hides the menu row from an employee', async () => {
  await renderSignedInApp(server, (await server.createTeam()).employee);

  await openTab('More');

  await screen.findByText('Settings');
  expect(screen.queryByText('Team activity')).not.toBeOnTheScreen();
});

test('gives an employee no route that a deep link could open', () => {
  const routeNames = listAllowedRoutes({ role: 'employee' }).map(route => route.name);

  expect(routeNames.filter(name => name.startsWith('Team'))).toEqual([]);
});
