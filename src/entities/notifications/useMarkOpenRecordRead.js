import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectUnreadNotifications } from './notificationSelectors';
import { useMarkRead } from './useMarkRead';
import { useIsOnline } from '../records/useIsOnline';

/**
 * Marks a record's notifications as read when its screen opens. Offline it waits, so that only
 * looking at a record adds no pending change.
 */
export function useMarkOpenRecordRead() {
  const store = useStore();
  const isOnline = useIsOnline();
  const markRead = useMarkRead();
  const recordId = useNavigationState(state => state.routes[state.index].params?.id);

  useEffect(() => {
    const notifications = selectUnreadNotifications(store.getState()).filter(
      ({ targetId }) => targetId === recordId,
    );
    if (isOnline && notifications.length > 0) markRead(notifications);
  }, [store, isOnline, markRead, recordId]);
}
