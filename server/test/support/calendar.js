import { randomUUID } from 'node:crypto';

import { createTeam } from './createTeam.js';

/** A period on 13 January 2027, the day after the test clock's. Times are `HH:mm` in UTC. */
export function buildPeriod(startTime, endTime) {
  return { start: `2027-01-13T${startTime}:00.000Z`, end: `2027-01-13T${endTime}:00.000Z` };
}

export function postResource(client, fields) {
  return client.post('/resources', { id: randomUUID(), name: 'Room A', kind: 'room', ...fields });
}

export async function createResource(client, fields) {
  return (await postResource(client, fields).expect(201)).body;
}

export async function createTeamWithRoom(t) {
  const team = await createTeam(t);
  return { ...team, room: await createResource(team.admin) };
}

export function postBooking(client, resource, fields) {
  return client.post('/bookings', {
    id: randomUUID(),
    resourceId: resource.id,
    purpose: 'Supplier call',
    ...buildPeriod('10:00', '11:00'),
    ...fields,
  });
}

export async function createBooking(client, resource, fields) {
  return (await postBooking(client, resource, fields).expect(201)).body;
}

export function postEvent(client, fields) {
  return client.post('/events', {
    id: randomUUID(),
    title: 'Sales review',
    ...buildPeriod('10:00', '11:00'),
    ...fields,
  });
}

export async function createEvent(client, fields) {
  return (await postEvent(client, fields).expect(201)).body;
}

export async function listBookings(client, query) {
  return (await client.get('/bookings', query).expect(200)).body.items;
}
