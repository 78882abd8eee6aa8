import { createSelector } from '@reduxjs/toolkit';

import { listRecentWork, summarizeMember } from './teamWork';
import { selectDirectReports } from '../../entities/users/selectDirectReports';
import { selectRecords } from '../../sync/overlay';

/**
 * `(state, now)`: each direct report's work, those with the most overdue first. The cache holds all
 * of it that the user may read, since a snapshot includes it and pulls deliver every later change.
 */
export const selectTeamMembers = createSelector(
  [
    selectDirectReports,
    state => selectRecords(state, 'task'),
    state => selectRecords(state, 'process'),
    state => selectRecords(state, 'document'),
    (_state, now) => now,
  ],
  (users, tasks, processes, documents, now) => {
    const recentWork = listRecentWork({ tasks, processes, documents }, now);
    return users
      .map(user => summarizeMember(user, { tasks, processes, recentWork }, now))
      .sort((first, second) => second.overdueCount - first.overdueCount);
  },
);
