import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildPeriod,
  createBooking,
  createEvent,
  createTeamWithRoom,
} from '../support/calendar.js';
import { listValues } from '../support/records.js';

function deactivateEmployee({ admin, employee, colleague }) {
  return admin.post(`/users/${employee.id}/deactivate`, { successorId: colleague.id }).expect(200);
}

test("hands a leaver's upcoming events and bookings to the successor", async t => {
  const team = await createTeamWithRoom(t);
  const { employee, colleague, room } = team;
  await createEvent(employee, { resourceId: room.id });
  await createBooking(employee, room, buildPeriod('12:00', '13:00'));

  await deactivateEmployee(team);

  assert.deepEqual(
    await listValues(colleague, '/events', 'ownerId', { participantId: colleague.id }),
    [colleague.id],
  );
  assert.deepEqual(await listValues(colleague, '/bookings', 'userId'), [
    colleague.id,
    colleague.id,
  ]);
});

test('leaves past events and bookings with the leaver', async t => {
  const team = await createTeamWithRoom(t);
  const { server, admin, employee, room } = team;
  await createEvent(employee, { resourceId: room.id });
  server.clock.setNow('2027-01-14T09:00:00Z');

  await deactivateEmployee(team);

  assert.deepEqual(await listValues(admin, '/events', 'ownerId'), [employee.id]);
  assert.deepEqual(await listValues(admin, '/bookings', 'userId'), [employee.id]);
});
