import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  buildPeriod,
  createBooking,
  createResource,
  createTeamWithRoom,
  listBookings,
  postBooking,
} from '../support/calendar.js';
import { addTeam } from '../support/createTeam.js';
import { listValues, patchRecord } from '../support/records.js';

for (const [startTime, endTime] of [
  ['10:30', '12:00'],
  ['09:00', '10:01'],
  ['10:15', '10:45'],
  ['09:00', '12:00'],
]) {
  test(`rejects ${startTime}–${endTime} against 10:00–11:00`, async t => {
    const { employee, colleague, room } = await createTeamWithRoom(t);
    await createBooking(colleague, room);

    const response = await postBooking(employee, room, buildPeriod(startTime, endTime));

    assertProblem(response, 422, 'booking_overlap');
  });
}

test('names the conflicting booking', async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  const { id, resourceId, userId, start, end } = await createBooking(colleague, room);

  const response = await postBooking(employee, room);

  assert.deepEqual(response.body.conflictingBooking, { id, resourceId, userId, start, end });
});

test('accepts back-to-back bookings', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  await createBooking(employee, room, buildPeriod('09:00', '10:00'));
  await createBooking(employee, room, buildPeriod('11:00', '12:00'));

  assert.equal((await postBooking(employee, room, buildPeriod('10:00', '11:00'))).status, 201);
});

test('accepts the same time on another resource', async t => {
  const { admin, employee, room } = await createTeamWithRoom(t);
  await createBooking(employee, room);

  assert.equal((await postBooking(employee, await createResource(admin))).status, 201);
});

test('finds an overlap between timestamps with different offsets', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  await createBooking(employee, room);

  const response = await postBooking(employee, room, {
    start: '2027-01-13T05:30:00-05:00',
    end: '2027-01-13T06:30:00-05:00',
  });

  assertProblem(response, 422, 'booking_overlap');
});

test('saves exactly one of simultaneous overlapping requests', async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      postBooking(index % 2 ? employee : colleague, room, buildPeriod('10:00', `11:${10 + index}`)),
    ),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, ...Array(19).fill(422)]);
  assert.equal((await listBookings(employee)).length, 1);
});

for (const [name, start, end, code] of [
  ['no duration', '2027-01-13T10:00:00Z', '2027-01-13T10:00:00Z', 'end_not_after_start'],
  ['14 days and a minute', '2027-01-13T10:00:00Z', '2027-01-27T10:01:00Z', 'booking_too_long'],
  [
    '336 hours over the spring clock change',
    '2027-03-20T10:00:00+01:00',
    '2027-04-03T11:00:00+02:00',
    'booking_too_long',
  ],
  ['an end past the year 9999', '2027-01-13T10:00:00Z', '9999-12-31T23:00:00-05:00', 'invalid'],
]) {
  test(`rejects a booking with ${name}`, async t => {
    const { employee, room } = await createTeamWithRoom(t);

    assertFieldError(await postBooking(employee, room, { start, end }), 'end', code);
  });
}

test('accepts 14 local days that last 337 hours over the autumn clock change', async t => {
  const { employee, room } = await createTeamWithRoom(t);

  const response = await postBooking(employee, room, {
    start: '2027-10-25T10:00:00+02:00',
    end: '2027-11-08T10:00:00+01:00',
  });

  assert.equal(response.status, 201);
});

test('rejects an inactive resource', async t => {
  const { admin, employee } = await createTeamWithRoom(t);
  const room = await createResource(admin, { active: false });

  assertFieldError(await postBooking(employee, room), 'resourceId', 'resource_inactive');
});

test("rejects another organisation's resource", async t => {
  const { server, room } = await createTeamWithRoom(t);

  assertFieldError(await postBooking(addTeam(server).admin, room), 'resourceId', 'not_found');
});

test('extends a booking over its own period', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const booking = await createBooking(employee, room);
  const { end } = buildPeriod('10:00', '12:00');

  assert.equal((await patchRecord(employee, '/bookings', booking, { end })).body.end, end);
});

test('rejects extending a booking into the next one', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const booking = await createBooking(employee, room);
  await createBooking(employee, room, buildPeriod('11:00', '12:00'));

  const response = await patchRecord(employee, '/bookings', booking, buildPeriod('10:00', '11:30'));

  assertProblem(response, 422, 'booking_overlap');
});

for (const role of ['employee', 'admin']) {
  test(`frees the slot when the ${role} cancels the employee's booking`, async t => {
    const team = await createTeamWithRoom(t);
    const { id } = await createBooking(team.employee, team.room);

    await team[role].post(`/bookings/${id}/cancel`).expect(200);

    assert.equal((await postBooking(team.colleague, team.room)).status, 201);
  });
}

test("forbids changing another user's booking", async t => {
  const { approver, employee, room } = await createTeamWithRoom(t);
  const booking = await createBooking(employee, room);

  assertProblem(await approver.post(`/bookings/${booking.id}/cancel`), 403, 'forbidden');
  assertProblem(
    await patchRecord(approver, '/bookings', booking, { purpose: 'X' }),
    403,
    'forbidden',
  );
});

test('rejects cancelling twice', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const { id } = await createBooking(employee, room);
  await employee.post(`/bookings/${id}/cancel`).expect(200);

  assertProblem(await employee.post(`/bookings/${id}/cancel`), 409, 'booking_cancelled');
});

test('lists the bookings that overlap a range, a 14-day one included', async t => {
  const { employee, room } = await createTeamWithRoom(t);
  const { start: from, end: to } = buildPeriod('09:00', '10:00');
  const { id } = await createBooking(employee, room, {
    start: '2026-12-30T09:30:00Z',
    end: '2027-01-13T09:30:00Z',
  });
  await createBooking(employee, room, buildPeriod('10:00', '11:00'));

  assert.deepEqual(await listValues(employee, '/bookings', 'id', { from, to }), [id]);
});

test("lists another user's bookings", async t => {
  const { employee, colleague, room } = await createTeamWithRoom(t);
  const { id } = await createBooking(colleague, room);
  await createBooking(employee, room, buildPeriod('11:00', '12:00'));

  assert.deepEqual(await listValues(employee, '/bookings', 'id', { bookedBy: colleague.id }), [id]);
});
