import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pickDate, pressControl } from '../../../test/app/interactions';
import { renderSignedInApp } from '../../../test/app/renderApp';
import {
  buildPeriod,
  createBooking,
  createEvent,
  createResource,
  listRecords,
  toLocalDate,
} from '../../../test/server/fixtures/calendar';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

const OVERLAP_MESSAGE = 'This overlaps a booking from 10:00 to 11:00.';

async function createTeamWithRoom() {
  const team = await server.createTeam();
  return { ...team, room: await createResource(team.admin, { capacity: 12 }) };
}

function openBookingForm(app, room, startTime) {
  app.navigateTo('BookingForm', {
    resourceId: room.id,
    start: toLocalDate(startTime).toISOString(),
  });
}

/** Room A is booked 10:00–11:00, and the employee's form asks for 10:30–12:00. */
async function requestOverlappingSlot({ employee, colleague, room }) {
  await createBooking(colleague, room);
  openBookingForm(await renderSignedInApp(server, employee), room, '08:00');
  await pickDate('Start: Time', toLocalDate('10:30'));
  await pickDate('End: Time', toLocalDate('12:00'));
}

async function bookOffline({ employee, room }) {
  const app = await renderSignedInApp(server, employee);
  await app.setOnline(false);
  openBookingForm(app, room, '10:30');
  await fillField('Purpose', 'Supplier call');
  await pressControl('Book');
  await screen.findByText(/Saved on this phone/);
  return app;
}

test('acceptance check 5: booking 10:30–12:00 over 10:00–11:00 shows an overlap and saves nothing', async () => {
  const team = await createTeamWithRoom();

  await requestOverlappingSlot(team);

  expect(await screen.findByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(await listRecords(team.employee, '/bookings')).toHaveLength(1);
});

test('books the next free time that an overlap offers', async () => {
  const team = await createTeamWithRoom();
  await requestOverlappingSlot(team);

  await pressControl('Move to 11:00–12:30');
  await pressControl('Book');

  await screen.findByText('Room A is booked');
  expect((await listRecords(team.employee, '/bookings'))[0]).toMatchObject(
    buildPeriod('11:00', '12:30'),
  );
});

test('books the free resource of the same kind that an overlap offers', async () => {
  const team = await createTeamWithRoom();
  await createResource(team.admin, { name: 'Bus', kind: 'vehicle', capacity: 20 });
  const { id } = await createResource(team.admin, { name: 'Room B' });
  await requestOverlappingSlot(team);

  await pressControl('Room B is free');
  await pressControl('Book');

  await screen.findByText('Room B is booked');
  expect((await listRecords(team.employee, '/bookings'))[0].resourceId).toBe(id);
});

test('books a room in four taps from Home', async () => {
  const { employee } = await createTeamWithRoom();
  await renderSignedInApp(server, employee);

  await pressControl('Booking');
  await pressControl(/Room A/);
  await pressControl('New booking');
  await fillField('Purpose', 'Supplier call');
  await pressControl('Book');

  await screen.findByText('Room A is booked');
  expect(await listRecords(employee, '/bookings')).toMatchObject([{ purpose: 'Supplier call' }]);
});

test.each([
  ['End: Time', toLocalDate('09:00'), 'The end must be after the start.'],
  ['End: Date', toLocalDate('11:00', 28), 'A booking can last up to 14 days.'],
])('explains an invalid value of %s', async (name, date, message) => {
  const { employee, room } = await createTeamWithRoom();
  openBookingForm(await renderSignedInApp(server, employee), room, '10:00');

  await pickDate(name, date);
  await pressControl('Book');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains that the resource was archived while the form was open', async () => {
  const { admin, employee, room } = await createTeamWithRoom();
  openBookingForm(await renderSignedInApp(server, employee), room, '10:00');
  await admin.api.patch(`/resources/${room.id}`, { active: false, baseUpdatedAt: room.updatedAt });

  await pressControl('Book');

  expect(await screen.findByText(/This resource is no longer in use/)).toBeOnTheScreen();
});

test('lists a booking made offline as awaiting confirmation', async () => {
  const app = await bookOffline(await createTeamWithRoom());

  app.navigateTo('Resources');
  await openTab('My bookings · 1');

  expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
});

test('reopens the input of an offline booking that lost its slot', async () => {
  const team = await createTeamWithRoom();
  const app = await bookOffline(team);
  await createBooking(team.colleague, team.room);
  await app.setOnline(true);
  await screen.findByText('Your booking of Room A wasn’t saved');
  app.navigateTo('Settings');
  await screen.findByText(/Someone else booked this time first/);

  await pressControl('Edit my version');

  expect(await screen.findByDisplayValue('Supplier call')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Move to 11:00–12:00' })).toBeOnTheScreen();
});

test('blocks a booking over the resource of my own queued event', async () => {
  const { employee, room } = await createTeamWithRoom();
  const app = await renderSignedInApp(server, employee);
  await app.setOnline(false);
  app.navigateTo('EventForm', { start: toLocalDate('10:00').toISOString() });
  await fillField('Title', 'Sales review');
  await pressControl('Resource');
  await pressControl(/Room A/, 'radio');
  await screen.findByRole('button', { name: 'Clear: Resource' });
  await pressControl('Save');
  await screen.findByText(/Saved on this phone/);

  openBookingForm(app, room, '10:30');

  expect(await screen.findByText(OVERLAP_MESSAGE)).toBeOnTheScreen();
});

test("shows only the name of whoever booked for someone else's event", async () => {
  const { employee, colleague, room } = await createTeamWithRoom();
  await createEvent(colleague, { title: 'Dismissal', resourceId: room.id });
  const app = await renderSignedInApp(server, employee);

  app.navigateTo('ResourceDetail', { id: room.id, day: '2027-01-13' });

  expect(
    await screen.findByRole('button', { name: 'Jan Maj, 13 Jan, 10:00–11:00' }),
  ).toBeOnTheScreen();
});

test('cancels my booking after a question', async () => {
  const { employee, room } = await createTeamWithRoom();
  const { id } = await createBooking(employee, room);
  (await renderSignedInApp(server, employee)).navigateTo('BookingDetail', { id });

  await pressControl('Cancel booking');
  await pressControl('Yes, cancel it');

  await waitFor(async () =>
    expect((await employee.api.get(`/bookings/${id}`)).status).toBe('cancelled'),
  );
});

test('warns offline that a past day may lack bookings', async () => {
  const { employee, room } = await createTeamWithRoom();
  const app = await renderSignedInApp(server, employee);
  app.navigateTo('ResourceDetail', { id: room.id, day: '2026-05-15' });
  await screen.findByText('Room A');

  await app.setOnline(false);

  expect(await screen.findByText(/older bookings may be missing/)).toBeOnTheScreen();
});

test('lets an admin add a resource', async () => {
  const { admin } = await server.createTeam();
  (await renderSignedInApp(server, admin)).navigateTo('Admin');
  await pressControl(/Resources/);
  await pressControl('Add a resource');

  await fillField('Name', 'Škoda Octavia');
  await pressControl('Vehicle', 'radio');
  await fillField('Capacity', '5');
  await pressControl('Save');

  expect(await screen.findByText('Vehicle · 5 seats')).toBeOnTheScreen();
});
