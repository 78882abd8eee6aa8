import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPeriod, createEvent, createTeamWithRoom } from '../support/calendar.js';
import { listKinds } from '../support/notifications.js';
import { getRecord, patchRecord } from '../support/records.js';

/** `employee` organises an event that `colleague` attends. */
async function createEventFixture(t) {
  const team = await createTeamWithRoom(t);
  const event = await createEvent(team.employee, { attendeeIds: [team.colleague.id] });

  async function updateEvent(client, fields) {
    const current = await getRecord(client, '/events', event);
    await patchRecord(client, '/events', current, fields).expect(200);
  }

  return { ...team, updateEvent };
}

test('notifies an attendee of an invitation', async t => {
  const { colleague } = await createEventFixture(t);

  assert.deepEqual(await listKinds(colleague), ['event_invitation']);
});

test('notifies an attendee once of an event that was moved twice', async t => {
  const { employee, colleague, updateEvent } = await createEventFixture(t);

  await updateEvent(employee, buildPeriod('12:00', '13:00'));
  await updateEvent(employee, buildPeriod('14:00', '15:00'));

  assert.deepEqual(await listKinds(colleague), ['event_invitation', 'event_changed']);
});

test('notifies the organiser when an admin changes the resource', async t => {
  const { admin, employee, room, updateEvent } = await createEventFixture(t);

  await updateEvent(admin, { resourceId: room.id });

  assert.deepEqual(await listKinds(employee), ['event_changed']);
});

test('does not notify of a new title', async t => {
  const { employee, colleague, updateEvent } = await createEventFixture(t);

  await updateEvent(employee, { title: 'Budget review' });

  assert.deepEqual(await listKinds(colleague), ['event_invitation']);
});

test('does not notify of a correction to a past event', async t => {
  const { server, employee, colleague, updateEvent } = await createEventFixture(t);
  server.clock.setNow('2027-01-14T09:00:00Z');

  await updateEvent(employee, buildPeriod('12:00', '13:00'));

  assert.deepEqual(await listKinds(colleague), ['event_invitation']);
});
