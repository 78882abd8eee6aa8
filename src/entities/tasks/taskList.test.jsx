import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { completeTask, createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

async function openTaskList(user) {
  const app = await renderSignedInApp(server, user);
  await pressControl(/^My tasks/);
  await screen.findByRole('radio', { name: /^Mine/ });
  return app;
}

function listTaskTitles() {
  const checkboxes = screen.queryAllByRole('checkbox').map(item => item.props.accessibilityLabel);
  return checkboxes.filter(label => label !== 'Done');
}

function waitForServerTask(user, task, expectedFields) {
  return waitFor(async () =>
    expect(await user.api.get(`/tasks/${task.id}`)).toMatchObject(expectedFields),
  );
}

test("Home's counter opens the tasks that it counts", async () => {
  const { approver, employee } = await server.createTeam();
  await createTask(approver, { title: 'Undated' });
  await createTask(approver, { title: 'Late', dueAt: '2026-01-01T12:00:00Z' });
  await createTask(approver, { assigneeId: employee.id });
  await completeTask(approver, await createTask(approver));
  await renderSignedInApp(server, approver);

  await pressControl('My tasks: 2, 1 late');

  await waitFor(() => expect(listTaskTitles()).toEqual(['Late', 'Undated']));
});

test('Delegated lists only the tasks given to others', async () => {
  const { approver, employee } = await server.createTeam();
  await createTask(approver, { title: 'Own' });
  await createTask(employee, { title: 'Not delegated' });
  await createTask(approver, { title: 'Given', assigneeId: employee.id });
  await openTaskList(approver);

  await pressControl(/^Delegated/, 'radio');

  await waitFor(() => expect(listTaskTitles()).toEqual(['Given']));
});

test('one tap completes a task', async () => {
  const { employee } = await server.createTeam();
  const task = await createTask(employee);
  await openTaskList(employee);

  await pressControl(task.title, 'checkbox');

  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
  await waitForServerTask(employee, task, { status: 'done' });
});

test('Undo reopens a task whose completion has reached the server', async () => {
  const { employee } = await server.createTeam();
  const task = await createTask(employee);
  await openTaskList(employee);
  await pressControl(task.title, 'checkbox');
  await waitForServerTask(employee, task, { status: 'done' });

  await pressControl('Undo');

  await waitForServerTask(employee, task, { status: 'open' });
});

test('a task is reopened from Done', async () => {
  const { employee } = await server.createTeam();
  const task = await completeTask(employee, await createTask(employee));
  await openTaskList(employee);

  await pressControl('Done', 'checkbox');
  await pressControl(task.title, 'checkbox');

  await waitForServerTask(employee, task, { status: 'open' });
});

test('a task added offline is listed as pending', async () => {
  const { employee } = await server.createTeam();
  const app = await openTaskList(employee);
  await app.setOnline(false);

  await pressControl('Add task');
  await fillField('Title', 'Call the sawmill');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Call the sawmill/ })).toHaveTextContent(
    /Pending/,
  );
});
