import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConfirmedTable } from '../../sync/overlay';

/** Returns `getUserName(id)`. With `{ isSelfYou: true }` the signed-in user is "You". */
export function useUserNames() {
  const { t } = useTranslation();
  const users = useSelector(state => selectConfirmedTable(state, 'user'));
  const currentUserId = useSelector(state => state.userId);

  return useCallback(
    (id, { isSelfYou = false } = {}) => {
      if (isSelfYou && id === currentUserId) return t('users.you');
      return users[id]?.displayName ?? t('users.unknown');
    },
    [t, users, currentUserId],
  );
}
