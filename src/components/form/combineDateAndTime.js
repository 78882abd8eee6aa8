import { set } from 'date-fns/set';

/** The day of `date` at the hour and minute of `time`, as an ISO timestamp. */
export function combineDateAndTime(date, time) {
  const timeParts = { hours: time.getHours(), minutes: time.getMinutes() };
  return set(date, { ...timeParts, seconds: 0, milliseconds: 0 }).toISOString();
}
