import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import { toDay } from '../../components/calendar/days';

function getMonthPeriod(date) {
  return { from: toDay(startOfMonth(date)), to: toDay(endOfMonth(date)) };
}

const PRESETS = {
  lastMonth: date => getMonthPeriod(subMonths(date, 1)),
  thisMonth: getMonthPeriod,
  thisYear: date => ({ from: toDay(startOfYear(date)), to: toDay(endOfYear(date)) }),
};

export const PERIOD_NAMES = [...Object.keys(PRESETS), 'custom'];

/** The first and last day of the chosen period. `from` and `to` count only for `custom`. */
export function resolvePeriod({ periodName, from, to }, now) {
  return periodName === 'custom' ? { from, to } : PRESETS[periodName](new Date(now));
}
