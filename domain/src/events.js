import { isSlotRequested, SLOT_FIELDS, validateSlot } from './bookings.js';
import { checkEnd, checkTimestamp } from './periods.js';
import { pickFields } from './records.js';
import { isAdmin } from './users.js';
import { checkRequiredName, collectErrors } from './validation.js';

export const EVENT_FIELDS = ['title', 'attendeeIds', ...SLOT_FIELDS];

export function editEvent(event, input) {
  const edited = { ...event, ...pickFields(input, EVENT_FIELDS) };
  return { ...edited, title: edited.title.trim(), attendeeIds: [...new Set(edited.attendeeIds)] };
}

export function buildEvent(input, { userId, now }) {
  return editEvent(
    { id: input.id, ownerId: userId, attendeeIds: [], resourceId: null, createdAt: now },
    input,
  );
}

/** The owner first, then the attendees. */
export function listEventParticipantIds(event) {
  return [...new Set([event.ownerId, ...event.attendeeIds])];
}

export function canManageEvent(user, event) {
  return event.ownerId === user.id || isAdmin(user);
}

/** @param {{ previous: object }} options And those of `validateSlot`. `previous` is empty for a new event. */
export function validateEvent(event, { previous, ...slotOptions }) {
  const slotErrors = isSlotRequested(previous, event)
    ? validateSlot(event, slotOptions)
    : collectErrors({ start: checkTimestamp(event.start), end: checkEnd(event) });
  return [...collectErrors({ title: checkRequiredName(event.title) }), ...slotErrors];
}

export function getEventSearchValues(event) {
  return [event.title];
}
