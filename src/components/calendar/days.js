import { isOverlapping } from '@parafa/domain/periods';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A day is `YYYY-MM-DD` in the phone's time zone.

export const DAYS_PER_WEEK = 7;

/** @param {Date | string} date */
export function toDay(date) {
  return format(typeof date === 'string' ? parseISO(date) : date, 'yyyy-MM-dd');
}

export function shiftDay(day, dayCount) {
  return toDay(addDays(parseISO(day), dayCount));
}

/** Monday to Sunday. */
export function listWeekDays(day) {
  const monday = toDay(startOfISOWeek(parseISO(day)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(monday, index));
}

export function getDayPeriod(firstDay, lastDay = firstDay) {
  return {
    start: parseISO(firstDay).toISOString(),
    end: parseISO(shiftDay(lastDay, 1)).toISOString(),
  };
}

export function getWeekPeriod(day) {
  const weekDays = listWeekDays(day);
  return getDayPeriod(weekDays[0], weekDays.at(-1));
}

export function toTimestamp(day, hours, minutes = 0) {
  return set(parseISO(day), { hours, minutes }).toISOString();
}

/** For a route parameter, which a deep link can set to any text. */
export function toValidDay(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text)) ? text : null;
}

export function listOnDay(periods, day) {
  const dayPeriod = getDayPeriod(day);
  return periods.filter(period => isOverlapping(period, dayPeriod));
}

/** The days of the week of `day` that any of `periods` touches. */
export function listBusyDays(periods, day) {
  return listWeekDays(day).filter(weekDay => listOnDay(periods, weekDay).length > 0);
}
