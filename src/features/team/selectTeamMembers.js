import { isStepOverdue } from '@parafa/domain/processes';
import { isTaskOverdue } from '@parafa/domain/tasks';
import { createSelector } from '@reduxjs/toolkit';

import { listRecentWork } from './recentWork';
import { compareByDueTime } from '../../entities/processes/processList';
import { getConfirmedStep, isAwaitingUser } from '../../entities/processes/processState';
import { compareTasks } from '../../entities/tasks/taskListDefinition';
import { selectDirectReports } from '../../entities/users/selectDirectReports';
import { selectRecords } from '../../sync/overlay';

function summarizeMember(user, { tasks, processes, recentWork }, now) {
  const openTasks = tasks.filter(task => task.status === 'open' && task.assigneeId === user.id);
  const openProcesses = processes.filter(process => isAwaitingUser(process, user.id));
  const overdueTasks = openTasks.filter(task => isTaskOverdue(task, now));
  const overdueProcesses = openProcesses.filter(process =>
    isStepOverdue(getConfirmedStep(process), now),
  );
  return {
    user,
    openTasks: openTasks.sort(compareTasks),
    openProcesses: openProcesses.sort(compareByDueTime),
    overdueCount: overdueTasks.length + overdueProcesses.length,
    recentWork: recentWork.filter(item => item.userId === user.id),
  };
}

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
