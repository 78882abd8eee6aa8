/** The arguments for `navigation.navigate` that show an entry of `listActiveBookings`. */
export function getBookingRoute({ id, eventId }) {
  return [id === eventId ? 'EventDetail' : 'BookingDetail', { id }];
}
