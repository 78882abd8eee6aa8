import { addMilliseconds } from '@parafa/domain/periods';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { toDay, toTimestamp } from '../../components/calendar/days';

const HOUR_MS = 3_600_000;
const DEFAULT_START_HOUR = 9;

/**
 * The `addDays` of `validateSlot`. Only the server knows the clock changes in the organisation's
 * time zone, so the phone allows for the extra hour of one and leaves the exact limit to it.
 */
export function addLongestDays(timestamp, dayCount) {
  return addHours(parseISO(timestamp), dayCount * 24 + 1).toISOString();
}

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
