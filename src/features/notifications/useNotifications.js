import { listUnreadNotifications } from '@parafa/domain/notifications';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../entities/records/useNow';
import { useRecordList } from '../../entities/records/useRecordList';

const NOTIFICATION_LIST = {
  entity: 'notification',
  compare: (first, second) => second.sequence - first.sequence,
};

/** The list, and its `sections` by day. Each item has `isUnread`. */
export function useNotifications({ isUnreadOnly }) {
  const { t } = useTranslation();
  const now = useNow();
  const list = useRecordList(NOTIFICATION_LIST);
  const { records } = list;
  const unread = useMemo(() => new Set(listUnreadNotifications(records)), [records]);

  const sections = useMemo(() => {
    const items = records
      .map(record => ({ ...record, isUnread: unread.has(record) }))
      .filter(item => item.isUnread || !isUnreadOnly);
    const isToday = item => isSameDay(item.createdAt, now);
    return [
      { key: 'today', title: t('notifications.today'), items: items.filter(isToday) },
      {
        key: 'earlier',
        title: t('notifications.earlier'),
        items: items.filter(item => !isToday(item)),
      },
    ];
  }, [records, unread, isUnreadOnly, now, t]);

  return { list, sections, unreadCount: unread.size };
}
