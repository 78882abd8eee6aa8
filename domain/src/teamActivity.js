import { addMilliseconds } from './periods.js';

export const RECENT_WORK_DAY_COUNT = 14;

const DAY_MS = 24 * 60 * 60 * 1000;

/** The ISO timestamp from which finished work counts as recent. */
export function getRecentWorkStart(now) {
  return addMilliseconds(now, -RECENT_WORK_DAY_COUNT * DAY_MS);
}
