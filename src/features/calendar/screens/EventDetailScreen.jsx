import { canManageEvent, listEventParticipantIds } from '@parafa/domain/events';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { toDay } from '../../../components/calendar/days';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { PeriodHero } from '../../../entities/bookings/PeriodHero';
import { EventPendingBadge } from '../../../entities/events/EventPendingBadge';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useCachedRecord, useRecord } from '../../../entities/records/useRecord';
import { ResourceRow } from '../../../entities/resources/ResourceRow';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';

function Participants({ event }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const ids = listEventParticipantIds(event);
  return (
    <>
      <SectionHeading
        title={t('calendar.attendees')}
        hint={t('calendar.peopleCount', { count: ids.length })}
      />
      <RowGroup>
        {ids.map(id => (
          <ListRow
            key={id}
            leading={<Avatar name={getUserName(id)} />}
            title={getUserName(id)}
            subtitle={id === event.ownerId && t('calendar.organiser')}
          />
        ))}
      </RowGroup>
    </>
  );
}

function EventDetail({ event, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const resource = useCachedRecord('resource', event.resourceId);
  const deleteRecord = useDeleteRecord('event');
  const deleteKey = event.resourceId ? 'calendar.deleteWithBooking' : 'calendar.delete';

  return (
    <Screen>
      <StackHeader title={t('calendar.event')} />
      <ScrollContent onRefresh={onRefresh}>
        {event.isPending && (
          <View className="flex-row">
            <EventPendingBadge event={event} />
          </View>
        )}
        <PeriodHero title={event.title} period={event} />
        {resource && (
          <RowGroup>
            <ResourceRow
              resource={resource}
              hasChevron
              onPress={() =>
                navigation.push('ResourceDetail', { id: resource.id, day: toDay(event.start) })
              }
            />
          </RowGroup>
        )}
        <Participants event={event} />
      </ScrollContent>
      {canManageEvent(user, event) && (
        <ActionBar>
          <Button
            variant="dangerOutline"
            label={t('calendar.delete.action')}
            onPress={() => deleteRecord(event, deleteKey, event.title)}
          />
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate('EventForm', { id: event.id })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const { record, status, refresh } = useRecord('event', route.params.id);

  if (!record) {
    return <MissingRecordScreen title={t('calendar.event')} status={status} onRetry={refresh} />;
  }
  return <EventDetail event={record} onRefresh={refresh} />;
}
