import { findConflictingBooking, SLOT_FIELDS } from '@parafa/domain/bookings';
import { movePeriod } from '@parafa/domain/periods';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useActiveBookings } from './useActiveBookings';
import { toDay } from '../../components/calendar/days';
import { useCachedRecord } from '../records/useRecord';
import { useRecordForm } from '../saves/useRecordForm';

/**
 * The `addDays` of `validateSlot`. Only the server knows the clock changes in the organisation's
 * time zone, so the phone allows for the extra hour of one and leaves the exact limit to it.
 */
function addLongestDays(timestamp, dayCount) {
  return addHours(parseISO(timestamp), dayCount * 24 + 1).toISOString();
}

/**
 * `useRecordForm` for a booking or an event, whose values include a resource and a period.
 *
 * @param {(values: object, target: object, slotOptions: object) => object} prepareSave `slotOptions` are for `validateSlot`.
 */
export function useSlotForm(subject, recordValues, prepareSave) {
  const { form, submitForm, isSaving, errorMessage } = useRecordForm(subject, recordValues);
  const [resourceId, start, end] = useWatch({ control: form.control, name: SLOT_FIELDS });
  const [isEditedSinceSave, setIsEditedSinceSave] = useState(false);
  const slot = { resourceId, start, end };
  const resource = useCachedRecord('resource', resourceId);
  const otherBookings = useActiveBookings({ resourceId, day: toDay(start) }).filter(
    booking => booking.id !== subject.id,
  );
  const conflict = end > start ? findConflictingBooking(otherBookings, slot) : undefined;

  function changeSlot(fields) {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors(SLOT_FIELDS);
    setIsEditedSinceSave(true);
  }

  function saveRecord(onSaved) {
    setIsEditedSinceSave(false);
    return submitForm(
      (values, target) => prepareSave(values, target, { resource, addDays: addLongestDays }),
      onSaved,
    );
  }

  return {
    control: form.control,
    slot,
    resource,
    otherBookings,
    conflict,
    changeSlot,
    moveStart: newStart =>
      changeSlot(end > start ? movePeriod(slot, newStart) : { start: newStart }),
    saveRecord,
    isSaving,
    // A rejection was about the slot that was sent, and a conflict on screen says more.
    errorMessage: conflict || isEditedSinceSave ? null : errorMessage,
  };
}
