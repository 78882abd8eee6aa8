import { findBooking } from '../../bookings/repository.js';
import { commitBooking } from '../../bookings/service.js';

/** Covers the bookings that have not ended. */
export function transferBookings(context, { leaver, successor }) {
  const { database, now } = context;
  const ids = database.getValues(
    "SELECT id FROM bookings WHERE user_id = @leaverId AND status = 'active' AND end_at > @now",
    { leaverId: leaver.id, now },
  );
  for (const id of ids) {
    const previous = findBooking(database, id);
    const booking = { ...previous, userId: successor.id };
    commitBooking(context, { action: 'transfer', previous, booking });
  }
}
