import { addMilliseconds } from '@parafa/domain/periods';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { toDay, toTimestamp } from '../../components/calendar/days';

const HOUR_MS = 3_600_000;
const DEFAULT_START_HOUR = 9;

function getDefaultStart(day, now) {
  if (day !== toDay(now)) return toTimestamp(day, DEFAULT_START_HOUR);
  return roundToNearestMinutes(parseISO(now), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  }).toISOString();
}

/** One hour from `start`. Without it, from the next half hour today or from the morning of another `day`. */
export function getDefaultPeriod({ now, day = toDay(now), start = getDefaultStart(day, now) }) {
  return { start, end: addMilliseconds(start, HOUR_MS) };
}
