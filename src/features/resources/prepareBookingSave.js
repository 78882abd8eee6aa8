import { BOOKING_FIELDS, editBooking, validateBooking } from '@parafa/domain/bookings';
import { pickFields } from '@parafa/domain/records';

import { buildFormChanges } from '../../sync/changes';

/** Updates `record`, or without one creates a booking with `id`. */
export function prepareBookingSave(values, { id, record }, slotOptions) {
  const booking = editBooking(record, values);
  return {
    label: slotOptions.resource?.name,
    changes: buildFormChanges('booking', pickFields(booking, BOOKING_FIELDS), { id, record }),
    errors: validateBooking(booking, { previous: record ?? {}, ...slotOptions }),
  };
}
