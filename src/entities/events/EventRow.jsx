import { listEventParticipantIds } from '@parafa/domain/events';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventPendingBadge } from './EventPendingBadge';
import { toDay } from '../../components/calendar/days';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useCachedRecord } from '../records/useRecord';

/** An event in the agenda of `day`. A start or end on another day shows as its date. */
export function EventRow({ event, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatShortDate } = useFormatters();
  const resource = useCachedRecord('resource', event.resourceId);
  const count = listEventParticipantIds(event).length;
  const formatBound = timestamp =>
    (toDay(timestamp) === day ? formatTime : formatShortDate)(timestamp);

  return (
    <ListRow
      leading={
        <View className="min-w-11">
          <Text variant="smallStrong" isTabular>
            {formatBound(event.start)}
          </Text>
          <Text variant="small" color="muted" isTabular>
            {formatBound(event.end)}
          </Text>
        </View>
      }
      title={event.title}
      subtitle={joinParts([resource?.name, count > 1 && t('calendar.peopleCount', { count })])}
      badge={event.isPending && <EventPendingBadge event={event} />}
      hasChevron
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    />
  );
}
