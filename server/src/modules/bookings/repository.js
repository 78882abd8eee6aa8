import { getBookingSearchValues, MAX_BOOKING_DAY_COUNT } from '@parafa/domain/bookings';
import { isOverlapping } from '@parafa/domain/periods';

import { listNewestFirst } from '../../db/pages.js';
import { updateSearchIndex } from '../../db/searchIndex.js';
import { hasRange, normalizeRange } from '../../records/periodInput.js';

const BOOKING_JSON = `json_object(
  'id', id, 'orgId', org_id, 'resourceId', resource_id, 'userId', user_id, 'start', start_at,
  'end', end_at, 'purpose', purpose, 'status', status, 'eventId', event_id, 'createdAt', created_at,
  'updatedAt', updated_at)`;

/** The limit on a booking's duration bounds the index range. The extra day covers a clock change. */
function getRangeSql(scopeSql) {
  return `bookings.sequence IN (
    SELECT sequence FROM bookings
    WHERE ${scopeSql} AND end_at > @from AND start_at < @to
      AND start_at > strftime('%Y-%m-%dT%H:%M:%fZ', @from, '-${MAX_BOOKING_DAY_COUNT + 1} days'))`;
}

const BOOKING_LIST = {
  entity: 'booking',
  recordSql: BOOKING_JSON,
  filters: {
    resourceId: { sql: 'bookings.resource_id = @resourceId' },
    bookedBy: { sql: 'bookings.user_id = @bookedBy' },
    status: { sql: 'bookings.status = @status' },
    from: { sql: getRangeSql('org_id = @orgId') },
    to: { sql: 'bookings.start_at < @to' },
  },
};

/** One resource's calendar, read through its own index entries. */
const RESOURCE_BOOKING_LIST = {
  ...BOOKING_LIST,
  filters: { ...BOOKING_LIST.filters, from: { sql: getRangeSql('resource_id = @resourceId') } },
};

export function findBooking(database, id) {
  return database.getJson(`SELECT ${BOOKING_JSON} FROM bookings WHERE id = @id`, { id });
}

export function findActiveBookingOfEvent(database, eventId) {
  const sql = `SELECT ${BOOKING_JSON} FROM bookings WHERE event_id = @eventId AND status = 'active'`;
  return database.getJson(sql, { eventId });
}

/**
 * A resource's active bookings are disjoint, so if any overlaps `booking`, the first that ends
 * after its start does. That is one index seek, however long the history.
 */
export function findOverlappingBooking(database, booking) {
  const nextBooking = database.getJson(
    `SELECT ${BOOKING_JSON} FROM bookings
     WHERE resource_id = @resourceId AND status = 'active' AND end_at > @start AND id <> @id
     ORDER BY end_at LIMIT 1`,
    booking,
  );
  return nextBooking && isOverlapping(nextBooking, booking) ? nextBooking : undefined;
}

export function listBookings(database, user, query) {
  const definition = query.resourceId === undefined ? BOOKING_LIST : RESOURCE_BOOKING_LIST;
  return listNewestFirst(
    database,
    user,
    definition,
    hasRange(query) ? normalizeRange(query) : query,
  );
}

export function saveBooking(database, booking) {
  database.execute(
    `INSERT INTO bookings (id, org_id, resource_id, user_id, start_at, end_at, purpose, status, event_id, created_at)
     VALUES (@id, @orgId, @resourceId, @userId, @start, @end, @purpose, @status, @eventId, @createdAt)
     ON CONFLICT (id) DO UPDATE SET resource_id = @resourceId, user_id = @userId, start_at = @start,
       end_at = @end, purpose = @purpose, status = @status`,
    booking,
  );
  updateSearchIndex(
    database,
    { entity: 'booking', id: booking.id },
    getBookingSearchValues(booking),
  );
}
