import { BOOKING_FIELDS, editBooking, validateBooking } from '@parafa/domain/bookings';
import { getChangedFields, pickFields } from '@parafa/domain/records';

import { buildCreate, buildUpdate } from '../../sync/changes';

/** Updates `record`, or without one creates a booking with `id`. */
export function prepareBookingSave(values, { id, record }, slotOptions) {
  const booking = editBooking(record, values);
  const change = record
    ? buildUpdate('booking', record, getChangedFields(record, booking, BOOKING_FIELDS))
    : buildCreate('booking', id, pickFields(booking, BOOKING_FIELDS));
  return {
    label: slotOptions.resource?.name,
    changes: [change],
    errors: validateBooking(booking, { previous: record ?? {}, ...slotOptions }),
  };
}
