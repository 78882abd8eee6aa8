import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { toDay } from '../../../components/calendar/days';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { AwaitingBadge } from '../../../entities/bookings/AwaitingBadge';
import { getBookingRoute } from '../../../entities/bookings/getBookingRoute';
import { describeDay } from '../../../entities/events/describeDay';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { selectCacheStatus } from '../../../entities/records/selectCacheStatus';
import { useCachedRecord } from '../../../entities/records/useRecord';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSync } from '../../../session/SessionContext';

function BookingRow({ booking }) {
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const resource = useCachedRecord('resource', booking.resourceId);
  if (!resource) return null;

  return (
    <ResourceRow
      resource={resource}
      subtitle={booking.purpose}
      detail={formatPeriod(booking)}
      badge={booking.isPending && <AwaitingBadge />}
      hasChevron
      onPress={() => navigation.navigate(...getBookingRoute(booking))}
    />
  );
}

function renderItem({ item }) {
  return <BookingRow booking={item} />;
}

export function MyBookings({ bookings, onBrowse }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { syncNow } = useSync();
  const status = useSelector(selectCacheStatus);
  const sections = [...new Set(bookings.map(booking => toDay(booking.start)))].map(day => ({
    key: day,
    title: describeDay(formatters, day),
    items: bookings.filter(booking => toDay(booking.start) === day),
  }));

  const empty = (
    <ListPlaceholder list={{ status, refresh: syncNow }}>
      <EmptyState
        icon="calendar-outline"
        title={t('resources.noBookings.title')}
        message={t('resources.noBookings.message')}
        action={{ label: t('resources.noBookings.action'), onPress: onBrowse }}
      />
    </ListPlaceholder>
  );
  return (
    <GroupedList sections={sections} renderItem={renderItem} empty={empty} onRefresh={syncNow} />
  );
}
