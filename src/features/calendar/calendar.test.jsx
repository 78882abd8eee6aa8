import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fillField, pickDate, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import {
  buildPeriod,
  createEvent,
  createResource,
  listRecords,
  toLocalDate,
} from '../../../test/server/fixtures/calendar';
import { createTask } from '../../../test/server/fixtures/tasks';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
const defaultWindow = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: defaultWindow }));

async function openCalendar(user, view) {
  (await renderSignedInApp(server, user)).navigateTo('Calendar', { view });
}

test("lists only the admin's own events of today on Home", async () => {
  const { admin, employee } = await server.createTeam();
  const today = buildPeriod('22:00', '23:00', 12);
  await createEvent(employee, { ...today, attendeeIds: [admin.id] });
  await createEvent(employee, { ...today, title: 'Dentist' });
  await createEvent(admin, { title: 'Audit' });

  await renderSignedInApp(server, admin);

  expect(await screen.findByText('Sales review')).toBeOnTheScreen();
  expect(screen.queryByText(/Dentist|Audit/)).not.toBeOnTheScreen();
});

test('creates an event with an attendee from a free slot', async () => {
  const { employee, colleague } = await server.createTeam();
  await openCalendar(employee, 'day');

  await pressControl('Start at 12 Jan 2027, 15:00');
  await fillField('Title', 'Supplier call');
  await pressControl('Add a person');
  await pressControl(/Jan Maj/);
  await screen.findByLabelText('Remove Jan Maj');
  await pressControl('Save');

  await screen.findByText('Event saved');
  expect(await listRecords(colleague, '/events')).toMatchObject([
    buildPeriod('15:00', '16:00', 12),
  ]);
});

test("shows the next week's events in a tablet's grid after moving to it", async () => {
  const { employee } = await server.createTeam();
  await createEvent(employee, buildPeriod('10:00', '11:00', 22));
  Dimensions.set({ window: { ...defaultWindow, width: 800, fontScale: 1 } });
  await openCalendar(employee, 'week');

  await pressControl('Next week');

  expect(await screen.findByLabelText('Sales review, 22 Jan, 10:00–11:00')).toBeOnTheScreen();
});

test("lists a week's events by day on a phone", async () => {
  const { employee } = await server.createTeam();
  await createEvent(employee, buildPeriod('10:00', '11:00', 15));
  Dimensions.set({ window: { ...defaultWindow, width: 390, fontScale: 1 } });

  await openCalendar(employee, 'week');

  expect(await screen.findByText('Friday, 15 Jan')).toBeOnTheScreen();
});

test('shows the events of a chosen date in the past', async () => {
  const { employee } = await server.createTeam();
  const start = new Date(2024, 4, 15, 10);
  const end = new Date(2024, 4, 15, 11);
  await createEvent(employee, { start: start.toISOString(), end: end.toISOString() });
  await openCalendar(employee, 'day');

  await pickDate('Go to date', start);

  expect(await screen.findByLabelText(/^Sales review, 15 May 2024/)).toBeOnTheScreen();
});

test('shows a task on the day that it is due', async () => {
  const { employee } = await server.createTeam();
  await createTask(employee, { dueAt: toLocalDate('16:00', 14).toISOString() });
  await openCalendar(employee, 'day');

  await pressControl('Thursday, 14 Jan 2027', 'radio');

  expect(await screen.findByLabelText('Task: Send the sample')).toBeOnTheScreen();
});

test('shows an event of several days on a day between its start and end', async () => {
  const { employee } = await server.createTeam();
  await createEvent(employee, { title: 'Trade fair', end: toLocalDate('18:00', 15).toISOString() });
  await openCalendar(employee, 'day');

  await pressControl('Thursday, 14 Jan 2027', 'radio');

  expect(await screen.findByLabelText('Trade fair')).toBeOnTheScreen();
});

test("moves an event's booking when its start changes", async () => {
  const { admin, employee } = await server.createTeam();
  const { id } = await createEvent(employee, { resourceId: (await createResource(admin)).id });
  (await renderSignedInApp(server, employee)).navigateTo('EventForm', { id });

  await pickDate('Start: Time', toLocalDate('10:30'));
  await pressControl('Save');

  await screen.findByText('Event saved');
  expect(await listRecords(employee, '/bookings')).toMatchObject([buildPeriod('10:30', '11:30')]);
});

test('deletes an event after a question', async () => {
  const { employee } = await server.createTeam();
  const { id } = await createEvent(employee);
  (await renderSignedInApp(server, employee)).navigateTo('EventDetail', { id });

  await pressControl('Delete event');
  await pressControl('Delete');

  await waitFor(async () => expect(await listRecords(employee, '/events')).toEqual([]));
});

test('shows an attendee the event without its actions', async () => {
  const { employee, colleague } = await server.createTeam();
  const { id } = await createEvent(colleague, { attendeeIds: [employee.id] });

  (await renderSignedInApp(server, employee)).navigateTo('EventDetail', { id });

  await screen.findByText('Organiser');
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});
