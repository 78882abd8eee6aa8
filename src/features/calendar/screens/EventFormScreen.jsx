import { EVENT_FIELDS } from '@parafa/domain/events';
import { pickFields } from '@parafa/domain/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { showToast } from '../../../components/toast/showToast';
import { getDefaultPeriod } from '../../../entities/bookings/getDefaultPeriod';
import { OverlapNotice } from '../../../entities/bookings/OverlapNotice';
import { PeriodFields } from '../../../entities/bookings/PeriodFields';
import { ResourceField } from '../../../entities/bookings/ResourceField';
import { SlotFormActions } from '../../../entities/bookings/SlotFormActions';
import { useSlotForm } from '../../../entities/bookings/useSlotForm';
import { useNow } from '../../../entities/records/useNow';
import { RecordFormLoader } from '../../../entities/saves/RecordFormLoader';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { AttendeesField } from '../components/AttendeesField';
import { prepareEventSave } from '../prepareEventSave';

function getEventValues(record, { now, day, start }) {
  if (record) return pickFields(record, EVENT_FIELDS);
  return { title: '', attendeeIds: [], resourceId: null, ...getDefaultPeriod({ now, day, start }) };
}

function EventForm({ subject, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const { record } = subject;
  const [recordValues] = useState(() => getEventValues(record, { ...params, now }));
  const slotForm = useSlotForm(subject, recordValues, prepareEventSave);

  function handleSaved(status) {
    navigation.goBack();
    if (status === 'pending' && slotForm.resource) {
      showToast({ tone: 'info', message: t('resources.toast.awaiting') });
    } else {
      showToast({ message: t('calendar.toast.saved') });
    }
  }

  return (
    <FormScreen
      title={record ? t('calendar.editEvent') : t('calendar.newEvent')}
      caption={slotForm.conflict && t('resources.overlap.caption')}
      actions={
        <SlotFormActions slotForm={slotForm} label={t('common.save')} onSaved={handleSaved} />
      }
    >
      <FormSection>
        <TextField
          control={slotForm.control}
          name="title"
          label={t('calendar.eventTitle')}
          returnKeyType="done"
        />
        <PeriodFields slotForm={slotForm} />
        <ResourceField slotForm={slotForm} isOptional />
        <OverlapNotice slotForm={slotForm} />
      </FormSection>
      <AttendeesField control={slotForm.control} ownerId={record?.ownerId ?? user.id} />
    </FormScreen>
  );
}

/** Takes `{ id }`, or for a new event its `start` or `day`. */
export function EventFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordFormLoader entity="event" title={t('calendar.editEvent')}>
      {subject => <EventForm subject={subject} params={route.params} />}
    </RecordFormLoader>
  );
}
