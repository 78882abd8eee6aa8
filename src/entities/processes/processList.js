import { getConfirmedStep } from './processState';
import { compareStrings } from '../records/recordKeys';

export const PROCESS_LIST = {
  entity: 'process',
  compare: (first, second) => compareStrings(second.startedAt, first.startedAt),
};

/** Both processes must have a confirmed active step. */
export function compareByDueTime(first, second) {
  return compareStrings(getConfirmedStep(first).dueAt, getConfirmedStep(second).dueAt);
}
