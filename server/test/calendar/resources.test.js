import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFieldError, assertProblem } from '../support/assertions.js';
import {
  createBooking,
  createResource,
  createTeamWithRoom,
  postResource,
} from '../support/calendar.js';
import { addTeam, createTeam } from '../support/createTeam.js';
import { listValues, patchRecord } from '../support/records.js';

test('lets an employee find a resource by its name', async t => {
  const { employee, room } = await createTeamWithRoom(t);

  assert.deepEqual(await listValues(employee, '/resources', 'id', { q: 'room' }), [room.id]);
});

test('hides a resource from another organisation', async t => {
  const { server, room } = await createTeamWithRoom(t);

  assertProblem(await addTeam(server).admin.get(`/resources/${room.id}`), 404, 'not_found');
});

test('filters resources by kind', async t => {
  const { admin } = await createTeamWithRoom(t);
  await createResource(admin, { name: 'Octavia', kind: 'vehicle' });

  assert.deepEqual(await listValues(admin, '/resources', 'name', { kind: 'vehicle' }), ['Octavia']);
});

for (const role of ['employee', 'approver']) {
  test(`forbids an ${role} to write resources`, async t => {
    const { room, [role]: user } = await createTeamWithRoom(t);

    assertProblem(await postResource(user), 403, 'forbidden');
    assertProblem(await patchRecord(user, '/resources', room, { name: 'B' }), 403, 'forbidden');
    assertProblem(await user.delete(`/resources/${room.id}`), 403, 'forbidden');
  });
}

for (const [fields, field, code] of [
  [{ name: ' ' }, 'name', 'required'],
  [{ capacity: 0 }, 'capacity', 'invalid_capacity'],
  [{ capacity: 10_001 }, 'capacity', 'invalid_capacity'],
]) {
  test(`rejects a resource with ${JSON.stringify(fields)}`, async t => {
    const { admin } = await createTeam(t);

    assertFieldError(await postResource(admin, fields), field, code);
  });
}

test("changes a resource's capacity", async t => {
  const { admin, room } = await createTeamWithRoom(t);

  const response = await patchRecord(admin, '/resources', room, { capacity: 12 });

  assert.equal(response.body.capacity, 12);
});

test('deletes a resource that was never booked', async t => {
  const { admin, room } = await createTeamWithRoom(t);

  await admin.delete(`/resources/${room.id}`).expect(204);

  assert.deepEqual(await listValues(admin, '/resources', 'id'), []);
});

test('archives a booked resource instead of deleting it', async t => {
  const { admin, employee, room } = await createTeamWithRoom(t);
  await createBooking(employee, room);

  const response = await admin.delete(`/resources/${room.id}`).expect(200);

  assert.equal(response.body.active, false);
});
