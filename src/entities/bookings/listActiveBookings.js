import { buildEventBooking } from '@parafa/domain/bookings';
import { compareByStart } from '@parafa/domain/periods';

/**
 * What holds each resource, by start. An event on this phone stands in for its booking, under the
 * event's id and title, because a queued event reaches the bookings only with a later pull.
 */
export function listActiveBookings({ bookings, events, pendingChanges }) {
  const eventIds = new Set([
    ...events.map(event => event.id),
    ...pendingChanges.filter(change => change.entity === 'event').map(change => change.entityId),
  ]);
  const eventBookings = events
    .filter(event => event.resourceId !== null)
    .map(event => ({
      ...buildEventBooking(event, event),
      purpose: event.title,
      isPending: event.isPending,
    }));

  return [
    ...bookings.filter(booking => booking.status === 'active' && !eventIds.has(booking.eventId)),
    ...eventBookings,
  ].sort(compareByStart);
}
