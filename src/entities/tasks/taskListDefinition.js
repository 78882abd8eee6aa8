import { getTaskSearchValues, TASK_PRIORITIES } from '@parafa/domain/tasks';

import { compareDatesNullLast, compareStrings, createSearchKeyGetter } from '../records/recordKeys';

/** Open tasks by due time and then priority, followed by done ones, the latest completed first. */
export function compareTasks(first, second) {
  if (first.status !== second.status) return first.status === 'open' ? -1 : 1;
  if (first.status === 'done') return compareStrings(second.completedAt, first.completedAt);
  return (
    compareDatesNullLast(first.dueAt, second.dueAt) ||
    TASK_PRIORITIES.indexOf(second.priority) - TASK_PRIORITIES.indexOf(first.priority) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

export const TASK_LIST = {
  entity: 'task',
  compare: compareTasks,
  getSearchKey: createSearchKeyGetter(getTaskSearchValues),
};
