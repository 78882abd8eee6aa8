import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '../../../components/calendar/days';
import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useMyEvents } from '../../../entities/events/eventList';
import { EventRow } from '../../../entities/events/EventRow';
import { useToday } from '../../../entities/records/useToday';

export function TodaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { records: events, status } = useMyEvents(getDayPeriod(today), { isCacheOnly: true });
  const isEmpty = events.length === 0;
  const link = {
    label: t('calendar.title'),
    onPress: () => navigation.navigate('Calendar', { view: 'day' }),
  };

  if (isEmpty && status !== 'ready') return null;
  return (
    <>
      <SectionHeading title={t('common.today')} link={link} />
      <RowGroup>
        {events.map(event => (
          <EventRow key={event.id} event={event} day={today} />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon="calendar-clear-outline" tone="info" />}
            title={t('calendar.emptyToday.title')}
            subtitle={t('calendar.emptyToday.message')}
            hasChevron
            onPress={() => navigation.navigate('EventForm')}
          />
        )}
      </RowGroup>
    </>
  );
}
