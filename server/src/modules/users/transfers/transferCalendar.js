import { findBooking } from '../../bookings/repository.js';
import { commitBooking } from '../../bookings/service.js';
import { findEvent } from '../../events/repository.js';
import { commitEvent } from '../../events/service.js';

/** Hands over what has not ended yet. An event takes its booking along. */
export function transferCalendar(context, { leaver, successor }) {
  const { database, orgId, now } = context;
  const parameters = { orgId, leaverId: leaver.id, now };

  const eventIds = database.getValues(
    'SELECT id FROM events WHERE org_id = @orgId AND end_at > @now AND owner_id = @leaverId',
    parameters,
  );
  for (const id of eventIds) {
    const previous = findEvent(database, id);
    commitEvent(context, {
      action: 'transfer',
      previous,
      event: { ...previous, ownerId: successor.id },
    });
  }

  const bookingIds = database.getValues(
    "SELECT id FROM bookings WHERE user_id = @leaverId AND status = 'active' AND end_at > @now",
    parameters,
  );
  for (const id of bookingIds) {
    const previous = findBooking(database, id);
    commitBooking(context, {
      action: 'transfer',
      previous,
      booking: { ...previous, userId: successor.id },
    });
  }
}
