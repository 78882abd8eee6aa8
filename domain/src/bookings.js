import { checkEnd, checkTimestamp, compareByStart, isOverlapping, movePeriod } from './periods.js';
import { getChangedFields, hasFields, pickFields } from './records.js';
import { isAdmin } from './users.js';
import { checkName, collectErrors } from './validation.js';

export const MAX_BOOKING_DAY_COUNT = 14;
export const SLOT_FIELDS = ['resourceId', 'start', 'end'];
export const BOOKING_FIELDS = [...SLOT_FIELDS, 'purpose'];

export function editBooking(booking, input) {
  const edited = { ...booking, ...pickFields(input, BOOKING_FIELDS) };
  return { ...edited, purpose: edited.purpose.trim() };
}

export function buildBooking(input, { userId, now }) {
  return editBooking(
    { id: input.id, userId, purpose: '', status: 'active', eventId: null, createdAt: now },
    input,
  );
}

/** Everyone reads bookings, so an event's booking takes no title or attendees from its event. */
export function buildEventBooking(event, { id, createdAt }) {
  const input = { id, ...pickFields(event, SLOT_FIELDS) };
  return { ...buildBooking(input, { userId: event.ownerId, now: createdAt }), eventId: event.id };
}

export function markCancelled(booking) {
  return { ...booking, status: 'cancelled' };
}

export function canManageBooking(user, booking) {
  return booking.userId === user.id || isAdmin(user);
}

/** The 409 code that keeps a booking from being changed directly, or null. */
export function getBookingLock(booking) {
  if (booking.status === 'cancelled') return 'booking_cancelled';
  return booking.eventId === null ? null : 'booking_of_event';
}

/** An unchanged slot is not checked again, so a record stays editable once its resource is archived. */
export function isSlotRequested(previous, record) {
  return record.resourceId !== null && hasFields(getChangedFields(previous, record, SLOT_FIELDS));
}

function checkResource(resource) {
  if (!resource) return 'not_found';
  return resource.active ? null : 'resource_inactive';
}

/**
 * Checks the resource and the period that a booking or an event asks for, overlaps aside.
 *
 * @param {{ resource?: object, addDays: (timestamp: string, dayCount: number) => string }} options
 *   `addDays` adds calendar days in the organisation's time zone.
 */
export function validateSlot(slot, { resource, addDays }) {
  const startCode = checkTimestamp(slot.start);
  const isTooLong = !startCode && slot.end > addDays(slot.start, MAX_BOOKING_DAY_COUNT);
  return collectErrors({
    resourceId: checkResource(resource),
    start: startCode,
    end: checkEnd(slot) ?? (isTooLong && 'booking_too_long'),
  });
}

/** @param {{ previous: object }} options And those of `validateSlot`. `previous` is empty for a new booking. */
export function validateBooking(booking, { previous, ...slotOptions }) {
  return [
    ...(isSlotRequested(previous, booking) ? validateSlot(booking, slotOptions) : []),
    ...collectErrors({ purpose: checkName(booking.purpose) }),
  ];
}

function listCompetingBookings(bookings, resourceId) {
  return bookings
    .filter(booking => booking.status === 'active' && booking.resourceId === resourceId)
    .sort(compareByStart);
}

/** The earliest active booking of the slot's resource that overlaps the slot. */
export function findConflictingBooking(bookings, slot) {
  return listCompetingBookings(bookings, slot.resourceId).find(booking =>
    isOverlapping(booking, slot),
  );
}

/** The earliest period of the slot's duration, from its start on, in which its resource is free. */
export function findNextFreePeriod(bookings, slot) {
  let period = { start: slot.start, end: slot.end };
  for (const booking of listCompetingBookings(bookings, slot.resourceId)) {
    if (isOverlapping(booking, period)) period = movePeriod(period, booking.end);
  }
  return period;
}

/**
 * Whether the resource is free at `now`, and until when that lasts. Back-to-back bookings count as
 * one. `until` is null for a resource with no later booking.
 */
export function getAvailability(bookings, resourceId, now) {
  const laterBookings = listCompetingBookings(bookings, resourceId).filter(({ end }) => end > now);
  let freeFrom = now;
  for (const { start, end } of laterBookings) {
    if (start <= freeFrom && end > freeFrom) freeFrom = end;
  }
  if (freeFrom > now) return { isFree: false, until: freeFrom };
  return { isFree: true, until: laterBookings[0]?.start ?? null };
}

export function getBookingSearchValues(booking) {
  return [booking.purpose];
}
