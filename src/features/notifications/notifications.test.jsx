import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import { createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

/** The employee has an unread notification for each of two tasks. */
async function openAppWithTasks() {
  const { approver, employee } = await server.createTeam();
  const task = await createTask(approver, { title: 'Call the hotel', assigneeId: employee.id });
  await createTask(approver, { title: 'Order samples', assigneeId: employee.id });
  const app = await renderSignedInApp(server, employee);

  function waitForServerUnreadCount(count) {
    return waitFor(async () => {
      const { items } = await employee.api.get('/notifications', { isUnread: true });
      expect(items).toHaveLength(count);
    });
  }
  return { ...app, approver, task, waitForServerUnreadCount };
}

test('counts unread notifications on the record’s tab', async () => {
  await openAppWithTasks();

  expect(await screen.findByRole('tab', { name: 'More, 2' })).toBeOnTheScreen();
});

test('opens a notification’s record', async () => {
  await openAppWithTasks();
  await pressControl('Notifications, 2');

  await pressControl(/^Unread, New task for you, Call the hotel/);

  expect(await screen.findByRole('heading', { name: 'Call the hotel' })).toBeOnTheScreen();
});

test('marks only the pressed notification as read', async () => {
  const { waitForServerUnreadCount } = await openAppWithTasks();
  await pressControl('Notifications, 2');

  await pressControl(/^Unread, New task for you, Call the hotel/);

  await waitForServerUnreadCount(1);
});

test('marks a notification as read when its record is opened from elsewhere', async () => {
  const { navigateTo, task, waitForServerUnreadCount } = await openAppWithTasks();

  navigateTo('TaskDetail', { id: task.id });

  await waitForServerUnreadCount(1);
});

test('marks all as read offline, and sends it on reconnect', async () => {
  const { setOnline, waitForServerUnreadCount } = await openAppWithTasks();
  await setOnline(false);
  await pressControl('Notifications, 2');
  await openTab(/^Unread/);

  await pressControl('Mark all as read');
  await screen.findByText('You’re all caught up');
  await setOnline(true);

  await waitForServerUnreadCount(0);
});

test('drops a notification whose record is deleted', async () => {
  const { approver, task } = await openAppWithTasks();
  await pressControl('Notifications, 2');
  await screen.findByRole('button', { name: /New task for you, Call the hotel/ });

  await approver.api.delete(`/tasks/${task.id}`);

  await waitFor(() => expect(screen.queryByText('Call the hotel')).not.toBeOnTheScreen());
});

test('explains an empty list', async () => {
  const { employee } = await server.createTeam();
  await renderSignedInApp(server, employee);

  await pressControl('Notifications');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
