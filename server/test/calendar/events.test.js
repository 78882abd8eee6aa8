import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createBooking as createBookingRecord } from '../../src/modules/bookings/service.js';
import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  buildPeriod,
  createBooking,
  createEvent,
  createResource,
  createTeamWithRoom,
  listBookings,
  postEvent,
} from '../support/calendar.js';
import { createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { getRecord, listReaderNames, listValues, patchRecord } from '../support/records.js';
import { omitNotifications, pullChanges, pullChangesAfter } from '../support/sync.js';

test('shows an event to its owner, its attendees and admins', async t => {
  const { admin, approver, employee, colleague } = await createTeam(t);

  const { id } = await createEvent(employee, { attendeeIds: [colleague.id] });

  const readerNames = await listReaderNames(
    { admin, approver, employee, colleague },
    `/events/${id}`,
  );
  assert.deepEqual(readerNames, ['admin', 'colleague', 'employee']);
});

test("hides the rest of a user's calendar from a colleague", async t => {
  const { employee, colleague } = await createTeam(t);
  await createEvent(employee);

  assert.deepEqual(
    await listValues(colleague, '/events', 'id', { participantId: employee.id }),
    [],
  );
});

test('forbids an attendee to change the event', async t => {
  const { employee, colleague } = await createTeam(t);
  const event = await createEvent(employee, { attendeeIds: [colleague.id] });

  assertProblem(await patchRecord(colleague, '/events', event, { title: 'X' }), 403, 'forbidden');
  assertProblem(await colleague.delete(`/events/${event.id}`), 403, 'forbidden');
});

test('sends a tombstone to a removed attendee', async t => {
  const { employee, colleague } = await createTeam(t);
  const event = await createEvent(employee, { attendeeIds: [colleague.id] });

  const changes = await pullChangesAfter(colleague, () =>
    patchRecord(employee, '/events', event, { attendeeIds: [] }),
  );

  assert.deepEqual(omitNotifications(changes), [{ entity: 'event', id: event.id, record: null }]);
});

for (const [fields, field, code] of [
  [{ title: ' ' }, 'title', 'required'],
  [buildPeriod('11:00', '10:00'), 'end', 'end_not_after_start'],
  [{ attendeeIds: [randomUUID()] }, 'attendeeIds', 'not_found'],
  [{ resourceId: randomUUID() }, 'resourceId', 'not_found'],
]) {
  test(`rejects an event whose ${field} is ${code}`, async t => {
    const { employee } = await createTeam(t);

    assertFieldError(await postEvent(employee, fields), field, code);
  });
}

test('limits an event to 14 days only when it has a resource', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { end: '2027-02-13T10:00:00Z' });

  const response = await patchRecord(employee, '/events', event, { resourceId: room.id });

  assertFieldError(response, 'end', 'booking_too_long');
});

for (const hasParticipant of [true, false]) {
  test(`lists the events that overlap a range, participantId=${hasParticipant}`, async t => {
    const { employee, colleague } = await createTeam(t);
    const { id } = await createEvent(colleague, {
      start: '2026-11-01T10:00:00Z',
      attendeeIds: [employee.id],
    });
    await createEvent(employee, buildPeriod('11:00', '12:00'));
    const { start: from, end: to } = buildPeriod('10:30', '11:00');

    const query = { from, to, ...(hasParticipant && { participantId: employee.id }) };

    assert.deepEqual(await listValues(employee, '/events', 'id', query), [id]);
  });
}

test("shows others who booked and when for an event's booking", async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  await createEvent(employee, { resourceId: room.id });

  const [{ userId, start, end }] = await listBookings(colleague);

  assert.deepEqual(
    { userId, start, end },
    { userId: employee.id, ...buildPeriod('10:00', '11:00') },
  );
});

test("does not reveal an event's title through its booking", async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  await createEvent(employee, { title: 'Dismissal', resourceId: room.id });

  const responses = [await listBookings(colleague), await pullChanges(colleague)];

  assert.doesNotMatch(JSON.stringify(responses), /Dismissal/);
});

test("does not find an event's booking by the event's title", async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  await createEvent(employee, { title: 'Dismissal', resourceId: room.id });

  assert.deepEqual(await listBookings(colleague, { q: 'dismissal' }), []);
});

test('creates no event when its booking overlaps', async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  await createBooking(colleague, room);

  assertProblem(await postEvent(employee, { resourceId: room.id }), 422, 'booking_overlap');
  assert.deepEqual(await listValues(employee, '/events', 'id'), []);
});

test('moves the booking with its event', async t => {
  const { admin, employee, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { resourceId: room.id });
  const slot = { resourceId: (await createResource(admin)).id, ...buildPeriod('10:30', '12:00') };

  await patchRecord(employee, '/events', event, slot).expect(200);

  const bookings = await listBookings(employee);
  assert.deepEqual(
    bookings.map(({ resourceId, start, end }) => ({ resourceId, start, end })),
    [slot],
  );
});

test('leaves the event unchanged when its booking cannot move', async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { resourceId: room.id });
  await createBooking(colleague, room, buildPeriod('12:00', '13:00'));

  await patchRecord(employee, '/events', event, buildPeriod('12:00', '13:00')).expect(422);

  assert.deepEqual(await getRecord(employee, '/events', event), event);
});

test('cancels the booking when the event gives up its resource', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { resourceId: room.id });

  await patchRecord(employee, '/events', event, { resourceId: null }).expect(200);

  assert.deepEqual(await listValues(employee, '/bookings', 'status'), ['cancelled']);
});

test('cancels the booking of a deleted event', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { resourceId: room.id });

  await employee.delete(`/events/${event.id}`).expect(204);

  assert.deepEqual(await listValues(employee, '/bookings', 'status'), ['cancelled']);
});

test("changes an event's booking only through the event", async t => {
  const { employee, room } = await createTeamWithRoom(t);
  await createEvent(employee, { resourceId: room.id });
  const [booking] = await listBookings(employee);

  assertProblem(await employee.post(`/bookings/${booking.id}/cancel`), 409, 'booking_of_event');
  assertProblem(
    await patchRecord(employee, '/bookings', booking, { purpose: 'X' }),
    409,
    'booking_of_event',
  );
});

test('renames an event whose resource has been archived', async t => {
  const { admin, employee, room } = await createTeamWithRoom(t);
  const event = await createEvent(employee, { resourceId: room.id });
  await admin.delete(`/resources/${room.id}`).expect(200);

  assert.equal((await patchRecord(employee, '/events', event, { title: 'X' })).body.title, 'X');
});

test('puts an upcoming booking in the snapshot, however many were made since', async t => {
  const { server, employee, colleague, room } = await createTeamWithRoom(t);
  const { id } = await createBooking(colleague, room);
  const context = createUserContext(server, colleague);
  for (let hourIndex = 0; hourIndex < 500; hourIndex += 1) {
    const [start, end] = [0, 30].map(minute =>
      new Date(Date.UTC(2026, 0, 1, hourIndex, minute)).toISOString(),
    );
    createBookingRecord(context, { id: randomUUID(), resourceId: room.id, start, end });
  }

  const { changes } = await pullChanges(employee);

  assert.ok(changes.some(change => change.id === id));
});
