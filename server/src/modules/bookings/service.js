import {
  BOOKING_FIELDS,
  buildBooking,
  buildEventBooking,
  canManageBooking,
  editBooking,
  getBookingLock,
  isSlotRequested,
  markCancelled,
  SLOT_FIELDS,
  validateBooking,
} from '@parafa/domain/bookings';
import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import { randomUUID } from 'node:crypto';

import { findActiveBookingOfEvent, findOverlappingBooking, saveBooking } from './repository.js';
import { assertPermitted, assertValid, ProblemError } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import { normalizePeriod } from '../../records/periodInput.js';
import { findReadableRecord, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, assertState } from '../../records/writeGuards.js';
import { addLocalDays } from '../organisations/localTime.js';

const AUDITED_FIELDS = [...BOOKING_FIELDS, 'status', 'userId'];

/** What `validateSlot` needs for a booking or an event. */
export function getSlotOptions(context, { resourceId }) {
  return {
    resource: findReadableRecord(context, 'resource', resourceId),
    addDays: (timestamp, dayCount) => addLocalDays({ ...context, now: timestamp }, dayCount),
  };
}

function assertNoOverlap({ database }, booking) {
  const other = findOverlappingBooking(database, booking);
  if (!other) return;

  throw new ProblemError(
    'booking_overlap',
    `start=${booking.start} end=${booking.end} overlaps booking ${other.id} from ${other.start} to ${other.end}`,
    { conflictingBooking: pickFields(other, ['id', 'userId', ...SLOT_FIELDS]) },
  );
}

/** Every write passes here, inside the request's transaction, so two requests cannot both take a slot. */
export function commitBooking(context, { action, previous, booking }) {
  const fields = getChangedFields(previous, booking, AUDITED_FIELDS);
  if (!hasFields(fields)) return;

  if (isSlotRequested(previous, booking)) assertNoOverlap(context, booking);
  saveBooking(context.database, { ...booking, orgId: context.orgId });
  logWrite(context, { entity: 'booking', id: booking.id, action, fields });
}

function assertValidBooking(context, booking, previous) {
  assertValid(validateBooking(booking, { previous, ...getSlotOptions(context, booking) }));
}

function getChangeableBooking(context, id, baseUpdatedAt) {
  const booking = getReadableRecord(context, 'booking', id);
  assertPermitted(canManageBooking(context.user, booking), `change booking ${id}`);
  assertNoConflict(context, 'booking', id, baseUpdatedAt);
  assertState(getBookingLock(booking), 'booking', booking);
  return booking;
}

export function createBooking(context, input) {
  assertIdUnused(context, 'booking', input.id);
  const booking = buildBooking(normalizePeriod(input), context);
  assertValidBooking(context, booking, {});
  commitBooking(context, { action: 'create', previous: {}, booking });
}

export function updateBooking(context, id, input) {
  const previous = getChangeableBooking(context, id, input.baseUpdatedAt);
  const booking = editBooking(previous, normalizePeriod(input));
  assertValidBooking(context, booking, previous);
  commitBooking(context, { action: 'update', previous, booking });
}

export function cancelBooking(context, id, { baseUpdatedAt }) {
  const previous = getChangeableBooking(context, id, baseUpdatedAt);
  commitBooking(context, { action: 'cancel', previous, booking: markCancelled(previous) });
}

export function cancelEventBooking(context, eventId) {
  const previous = findActiveBookingOfEvent(context.database, eventId);
  if (!previous) return;
  commitBooking(context, { action: 'cancel', previous, booking: markCancelled(previous) });
}

/** Creates the booking of a valid event that has a resource, or moves it to where the event is. */
export function saveEventBooking(context, event) {
  const previous = findActiveBookingOfEvent(context.database, event.id);
  commitBooking(context, {
    action: previous ? 'update' : 'create',
    previous: previous ?? {},
    booking: buildEventBooking(event, previous ?? { id: randomUUID(), createdAt: context.now }),
  });
}
