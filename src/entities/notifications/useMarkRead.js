import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCommand } from '../../sync/changes';
import { useSave } from '../saves/useSave';

/** Returns `markRead(notifications, action)`. The action `read-all` covers every earlier one too. */
export function useMarkRead() {
  const { t } = useTranslation();
  const save = useSave();

  return useCallback(
    (notifications, action = 'read') =>
      save({
        label: t('notifications.title'),
        changes: notifications.map(record => buildCommand('notification', record, action)),
      }),
    [save, t],
  );
}
