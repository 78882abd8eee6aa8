import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBooking, createEvent, createTeamWithRoom } from '../support/calendar.js';
import { getRecord, listValues } from '../support/records.js';
import { deactivateUser } from '../support/users.js';

const AFTER_PERIOD = '2027-01-14T09:00:00Z';

function createEventWithRoom(client, room) {
  return createEvent(client, { resourceId: room.id });
}

for (const [description, createRecord, path, field] of [
  ['event', createEventWithRoom, '/events', 'ownerId'],
  ["event's booking", createEventWithRoom, '/bookings', 'userId'],
  ['booking', createBooking, '/bookings', 'userId'],
]) {
  test(`hands a leaver's upcoming ${description} to the successor`, async t => {
    const { admin, employee, colleague, room } = await createTeamWithRoom(t);
    await createRecord(employee, room);

    await deactivateUser(admin, employee, colleague);

    assert.deepEqual(await listValues(colleague, path, field), [colleague.id]);
  });

  test(`leaves a past ${description} with the leaver`, async t => {
    const { server, admin, employee, colleague, room } = await createTeamWithRoom(t);
    await createRecord(employee, room);
    server.clock.setNow(AFTER_PERIOD);

    await deactivateUser(admin, employee, colleague);

    assert.deepEqual(await listValues(admin, path, field), [employee.id]);
  });
}

test('removes a leaver from the attendees of an upcoming event', async t => {
  const { admin, approver, employee, colleague } = await createTeamWithRoom(t);
  const event = await createEvent(admin, { attendeeIds: [employee.id, approver.id] });

  await deactivateUser(admin, employee, colleague);

  assert.deepEqual((await getRecord(admin, '/events', event)).attendeeIds, [approver.id]);
});

test('keeps a leaver among the attendees of a past event', async t => {
  const { server, admin, employee, colleague } = await createTeamWithRoom(t);
  const event = await createEvent(admin, { attendeeIds: [employee.id] });
  server.clock.setNow(AFTER_PERIOD);

  await deactivateUser(admin, employee, colleague);

  assert.deepEqual((await getRecord(admin, '/events', event)).attendeeIds, [employee.id]);
});
