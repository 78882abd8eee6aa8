import { isTaskOverdue } from '@parafa/domain/tasks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { groupByKey } from '../../components/list/groupByKey';

const SECTION_KEYS = ['overdue', 'today', 'tomorrow', 'nextDays', 'later', 'undated', 'done'];
const NEXT_DAYS_COUNT = 7;

function getSectionKey(task, now) {
  if (task.status === 'done') return 'done';
  if (task.dueAt === null) return 'undated';
  if (isTaskOverdue(task, now)) return 'overdue';

  const dayCount = differenceInCalendarDays(task.dueAt, now);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount <= NEXT_DAYS_COUNT ? 'nextDays' : 'later';
}

/** The sections that have tasks, each in the order of `tasks`. */
export function groupTasks(tasks, now) {
  const sections = groupByKey(SECTION_KEYS, tasks, task => getSectionKey(task, now));
  return sections.filter(section => section.items.length > 0);
}
