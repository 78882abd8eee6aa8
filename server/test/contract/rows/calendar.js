import { randomUUID } from 'node:crypto';

import { buildPeriod } from '../../support/calendar.js';
import { allowOnly, EVERYONE } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

function buildRangeQuery() {
  return { from: '2027-01-11T00:00:00Z', to: '2027-01-18T00:00:00Z' };
}

function buildBookingBody({ resource }) {
  return { resourceId: resource.id, ...buildPeriod('15:00', '16:00') };
}

function buildEventBody(records) {
  return { title: 'Review', attendeeIds: [records.colleague.id], ...buildBookingBody(records) };
}

export const CALENDAR_ROWS = [
  ...buildListRows('listBookings', 'booking', [
    buildSearchQuery,
    buildRangeQuery,
    ({ resource }) => ({ resourceId: resource.id }),
    ({ employee }) => ({ bookedBy: employee.id }),
  ]),
  ...buildReadRows('getBooking', ['booking']),
  {
    operationId: 'createBooking',
    creates: 'booking',
    body: records => ({ id: randomUUID(), ...buildBookingBody(records) }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateBooking',
    record: 'booking',
    body: buildBookingBody,
    statuses: allowOnly(['employee', 'admin']),
  },
  { operationId: 'cancelBooking', record: 'booking', statuses: allowOnly(['employee', 'admin']) },

  ...buildListRows('listEvents', 'event', [
    buildSearchQuery,
    buildRangeQuery,
    ({ participant }) => ({ participantId: participant.id }),
  ]),
  ...buildReadRows('getEvent', ['event']),
  {
    operationId: 'createEvent',
    creates: 'event',
    body: records => ({ id: randomUUID(), ...buildEventBody(records) }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateEvent',
    record: 'event',
    body: buildEventBody,
    statuses: { 200: ['employee', 'admin'], 403: ['participant'] },
  },
  {
    operationId: 'deleteEvent',
    record: 'event',
    statuses: { 204: ['employee', 'admin'], 403: ['participant'] },
  },
];
