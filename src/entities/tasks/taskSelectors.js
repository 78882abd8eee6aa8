import { createSelector } from '@reduxjs/toolkit';

import { compareTasks } from './taskListDefinition';
import { selectRecords } from '../../sync/overlay';

export function isDelegatedBy(task, userId) {
  return task.creatorId === userId && task.assigneeId !== userId;
}

/** Every open task in the cache, the earliest due first. */
const selectOpenTasks = createSelector([state => selectRecords(state, 'task')], tasks =>
  tasks.filter(task => task.status === 'open').sort(compareTasks),
);

export const selectMyOpenTasks = createSelector(
  [selectOpenTasks, state => state.userId],
  (tasks, userId) => tasks.filter(task => task.assigneeId === userId),
);

export const selectDelegatedOpenTasks = createSelector(
  [selectOpenTasks, state => state.userId],
  (tasks, userId) => tasks.filter(task => isDelegatedBy(task, userId)),
);

/** `(state, start, end)`: the user's open tasks due from `start` until before `end`, both ISO timestamps in UTC. */
export const selectMyTasksDueBetween = createSelector(
  [selectMyOpenTasks, (_state, start) => start, (_state, _start, end) => end],
  (tasks, start, end) =>
    tasks.filter(({ dueAt }) => dueAt !== null && dueAt >= start && dueAt < end),
);

export function selectHasRelatedTasks(state, relatedId) {
  return selectRecords(state, 'task').some(task => task.relatedId === relatedId);
}
