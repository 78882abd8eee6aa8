import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { listBusyDays, toDay, toValidDay } from '../../../components/calendar/days';
import { GoToDateButton } from '../../../components/calendar/GoToDateButton';
import { ScrollingTimeGrid } from '../../../components/calendar/ScrollingTimeGrid';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { getBookingRoute } from '../../../entities/bookings/getBookingRoute';
import { useActiveBookings } from '../../../entities/bookings/useActiveBookings';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useNow } from '../../../entities/records/useNow';
import { useRecord } from '../../../entities/records/useRecord';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { AvailabilityBadge } from '../components/AvailabilityBadge';
import { useBookingItems } from '../hooks/useBookingItems';

function ResourceDetail({ resource, initialDay, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [day, setDay] = useState(toValidDay(initialDay) ?? toDay(now));
  const resourceId = resource.id;
  const bookings = useActiveBookings({ resourceId, day });
  const items = useBookingItems(bookings, resourceId).map(item => ({
    ...item,
    onPress: () => navigation.push(...getBookingRoute(item)),
  }));
  const openForm = params => navigation.navigate('BookingForm', { resourceId, ...params });

  return (
    <Screen>
      <StackHeader
        title={t(`resources.kind.${resource.kind}`)}
        actions={<GoToDateButton day={day} onChange={setDay} />}
      />
      <View className="gap-3 px-4 pb-2">
        <RowGroup>
          <ResourceRow
            resource={resource}
            availability={<AvailabilityBadge resource={resource} bookings={bookings} now={now} />}
          />
        </RowGroup>
        {!resource.active && (
          <Notice tone="info" icon="archive-outline" message={t('resources.archivedHint')} />
        )}
        <WeekStrip
          day={day}
          today={toDay(now)}
          markedDays={listBusyDays(items, day)}
          onChange={setDay}
        />
        {day < toDay(now) && <OfflineNotice message={t('resources.offlinePast')} />}
      </View>
      <ScrollingTimeGrid
        days={[day]}
        items={items}
        now={now}
        onRefresh={onRefresh}
        onPressSlot={resource.active ? start => openForm({ start }) : undefined}
      />
      {resource.active && (
        <ActionBar>
          <Button label={t('resources.newBooking')} icon="add" onPress={() => openForm({ day })} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function ResourceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('resource', route.params.id);

  if (!record) {
    return (
      <MissingRecordScreen title={t('resources.resource')} status={status} onRetry={refresh} />
    );
  }
  return <ResourceDetail resource={record} initialDay={route.params.day} onRefresh={refresh} />;
}
