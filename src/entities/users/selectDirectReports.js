import { createSelector } from '@reduxjs/toolkit';

import { USER_LIST } from './userList';
import { selectRecords } from '../../sync/overlay';

/** The active users whom the signed-in user manages, by name. */
export const selectDirectReports = createSelector(
  [state => selectRecords(state, 'user'), state => state.userId],
  (users, userId) =>
    users.filter(user => user.active && user.managerId === userId).sort(USER_LIST.compare),
);
