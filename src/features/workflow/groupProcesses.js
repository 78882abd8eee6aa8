import { isStepOverdue } from '@parafa/domain/processes';
import { isSameDay } from 'date-fns/isSameDay';

import { groupByKey } from '../../components/list/groupByKey';
import { compareByDueTime } from '../../entities/processes/processList';
import { getConfirmedStep } from '../../entities/processes/processState';

const SECTION_KEYS = ['pending', 'overdue', 'today', 'later', 'finished'];
const DUE_SECTION_KEYS = ['overdue', 'today', 'later'];

function getSectionKey(process, now) {
  if (process.status !== 'running') return 'finished';
  const step = getConfirmedStep(process);
  if (!step) return 'pending';
  if (isStepOverdue(step, now)) return 'overdue';
  return isSameDay(step.dueAt, now) ? 'today' : 'later';
}

/** Sections with due times list the earliest first. The others keep the order of `processes`. */
export function groupProcesses(processes, now) {
  const sections = groupByKey(SECTION_KEYS, processes, process => getSectionKey(process, now));
  return sections.map(({ key, items }) => ({
    key,
    items: DUE_SECTION_KEYS.includes(key) ? items.sort(compareByDueTime) : items,
  }));
}
