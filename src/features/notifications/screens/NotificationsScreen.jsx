import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { showToast } from '../../../components/toast/showToast';
import { useMarkRead } from '../../../entities/notifications/useMarkRead';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { NotificationRow } from '../components/NotificationRow';
import { useNotifications } from '../useNotifications';

function renderNotification({ item }) {
  return <NotificationRow notification={item} />;
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('all');
  const { list, sections, unreadCount } = useNotifications({ isUnreadOnly: view === 'unread' });
  const markRead = useMarkRead();
  const views = [
    { value: 'all', label: t('notifications.view.all') },
    { value: 'unread', label: t('notifications.view.unread'), count: unreadCount },
  ];

  async function markAllRead() {
    const [newest] = list.records;
    if (await markRead([newest], 'read-all')) showToast({ message: t('notifications.allRead') });
  }

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={
          <IconButton
            icon="checkmark-done-outline"
            label={t('notifications.markAllRead')}
            isDisabled={unreadCount === 0}
            onPress={markAllRead}
          />
        }
      />
      <View className="px-4 pb-2">
        <SegmentedControl options={views} value={view} onChange={setView} />
      </View>
      <GroupedList
        sections={sections}
        renderItem={renderNotification}
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon={view === 'all' ? 'notifications-outline' : 'checkmark-done-outline'}
              title={t(`notifications.empty.${view}.title`)}
              message={t(`notifications.empty.${view}.message`)}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
