import { canManageBooking } from '@parafa/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { toDay } from '../../../components/calendar/days';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { AwaitingBadge } from '../../../entities/bookings/AwaitingBadge';
import { PeriodHero } from '../../../entities/bookings/PeriodHero';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useCachedRecord, useRecord } from '../../../entities/records/useRecord';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useBookingCancellation } from '../hooks/useBookingCancellation';

function StatusBadge({ booking }) {
  const { t } = useTranslation();
  if (booking.status === 'cancelled') {
    return <Badge tone="danger" label={t('resources.cancelled')} />;
  }
  return booking.isPending ? (
    <AwaitingBadge />
  ) : (
    <Badge tone="success" label={t('resources.confirmed')} />
  );
}

function BookingActions({ booking, resourceName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelBooking = useBookingCancellation(booking, resourceName);

  if (booking.eventId !== null) {
    return (
      <ActionBar caption={t('resources.changeInEvent')}>
        <Button
          label={t('resources.openEvent')}
          onPress={() => navigation.push('EventDetail', { id: booking.eventId })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Button
        variant="dangerOutline"
        label={t('resources.cancel.action')}
        onPress={cancelBooking}
      />
      <Button
        label={t('common.edit')}
        onPress={() => navigation.navigate('BookingForm', { id: booking.id })}
      />
    </ActionBar>
  );
}

export function BookingDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getUserName = useUserNames();
  const { record: booking, status, refresh } = useRecord('booking', route.params.id);
  const resource = useCachedRecord('resource', booking?.resourceId);

  if (!booking) {
    return <MissingRecordScreen title={t('resources.booking')} status={status} onRetry={refresh} />;
  }
  const userName = getUserName(booking.userId);

  return (
    <Screen>
      <StackHeader title={t('resources.booking')} />
      <ScrollContent onRefresh={refresh}>
        <View className="flex-row">
          <StatusBadge booking={booking} />
        </View>
        <PeriodHero title={booking.purpose || resource?.name} period={booking} />
        <RowGroup>
          {resource && (
            <ResourceRow
              resource={resource}
              hasChevron
              onPress={() =>
                navigation.push('ResourceDetail', { id: resource.id, day: toDay(booking.start) })
              }
            />
          )}
          <ListRow
            leading={<Avatar name={userName} />}
            title={userName}
            subtitle={t('resources.bookedBy')}
          />
        </RowGroup>
      </ScrollContent>
      {booking.status === 'active' && canManageBooking(user, booking) && (
        <BookingActions booking={booking} resourceName={resource?.name} />
      )}
    </Screen>
  );
}
