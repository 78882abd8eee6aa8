import { BOOKING_FIELDS, findNextFreePeriod } from '@parafa/domain/bookings';
import { pickFields } from '@parafa/domain/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { showToast } from '../../../components/toast/showToast';
import { getDefaultPeriod } from '../../../entities/bookings/getDefaultPeriod';
import { OverlapNotice } from '../../../entities/bookings/OverlapNotice';
import { PeriodFields } from '../../../entities/bookings/PeriodFields';
import { ResourceField } from '../../../entities/bookings/ResourceField';
import { SlotFormActions } from '../../../entities/bookings/SlotFormActions';
import { useActiveBookings } from '../../../entities/bookings/useActiveBookings';
import { useSlotForm } from '../../../entities/bookings/useSlotForm';
import { useNow } from '../../../entities/records/useNow';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { BookingPreview } from '../components/BookingPreview';
import { prepareBookingSave } from '../prepareBookingSave';

/** Without a chosen `start`, a new booking opens at the resource's next free hour. */
function getBookingValues(record, bookings, { resourceId, now, day, start }) {
  if (record) return pickFields(record, BOOKING_FIELDS);
  const slot = { resourceId, ...getDefaultPeriod({ now, day, start }) };
  return { ...slot, ...(start ? {} : findNextFreePeriod(bookings, slot)), purpose: '' };
}

function BookingForm({ subject, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const bookings = useActiveBookings();
  const { record } = subject;
  const [recordValues] = useState(() => getBookingValues(record, bookings, { ...params, now }));
  const slotForm = useSlotForm(subject, recordValues, prepareBookingSave);
  const name = slotForm.resource?.name;

  function handleSaved(status) {
    navigation.goBack();
    if (status === 'applied') showToast({ message: t('resources.toast.booked', { name }) });
    else showToast({ tone: 'info', message: t('resources.toast.awaiting') });
  }

  return (
    <FormScreen
      title={record ? t('resources.editBooking') : t('resources.bookTitle', { name })}
      caption={slotForm.conflict && t('resources.overlap.caption')}
      actions={
        <SlotFormActions
          slotForm={slotForm}
          label={record ? t('common.save') : t('resources.book')}
          onSaved={handleSaved}
        />
      }
    >
      <BookingPreview slotForm={slotForm} now={now} />
      <PeriodFields slotForm={slotForm} />
      <OverlapNotice slotForm={slotForm} />
      <TextField
        control={slotForm.control}
        name="purpose"
        label={t('resources.purpose')}
        hint={t('resources.purposeHint')}
        returnKeyType="done"
      />
      <ResourceField slotForm={slotForm} />
    </FormScreen>
  );
}

/** Takes `{ id }`, or for a new booking its `resourceId` and its `start` or `day`. */
export function BookingFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="booking" title={t('resources.editBooking')}>
      {subject => <BookingForm subject={subject} params={route.params} />}
    </RecordFormLoader>
  );
}
