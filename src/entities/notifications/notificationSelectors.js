import { listUnreadNotifications } from '@parafa/domain/notifications';
import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../../sync/overlay';

export const selectUnreadNotifications = createSelector(
  [state => selectRecords(state, 'notification')],
  listUnreadNotifications,
);

export function selectUnreadCount(state) {
  return selectUnreadNotifications(state).length;
}
