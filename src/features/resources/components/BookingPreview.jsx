import { getMinuteOfDay } from '@parafa/domain/timeGrid';
import { useTranslation } from 'react-i18next';

import { toDay, toTimestamp } from '../../../components/calendar/days';
import { TimeGrid } from '../../../components/calendar/TimeGrid';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { Card } from '../../../components/Card';
import { useBookingItems } from '../hooks/useBookingItems';

/** Fixed, so that the fields below stay where they are while the times change. */
const HOUR_COUNT = 3;

/** The hours around the start of a `useSlotForm`, with its booking beside the others. */
export function BookingPreview({ slotForm, now }) {
  const { t } = useTranslation();
  const { slot, resource, conflict, otherBookings, moveStart } = slotForm;
  const day = toDay(slot.start);
  const items = useBookingItems(otherBookings, slot.resourceId);
  const draft = {
    ...slot,
    id: 'draft',
    title: t('resources.yourBooking'),
    subtitle: resource?.name,
    tone: conflict ? 'danger' : 'success',
    isDraft: true,
  };
  const startMinute = getMinuteOfDay(slot.start);
  const startHour = Math.min(Math.max(Math.floor(startMinute / 60) - 1, 0), 24 - HOUR_COUNT);

  return (
    <>
      <WeekStrip
        day={day}
        today={toDay(now)}
        onChange={newDay => moveStart(toTimestamp(newDay, 0, startMinute))}
      />
      <Card>
        <TimeGrid
          days={[day]}
          items={slot.end > slot.start ? [...items, draft] : items}
          now={now}
          startHour={startHour}
          endHour={startHour + HOUR_COUNT}
          onPressSlot={moveStart}
        />
      </Card>
    </>
  );
}
