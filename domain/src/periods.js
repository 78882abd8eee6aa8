/**
 * A span of time that includes its start and excludes its end. Both are UTC timestamps in the form
 * of `toISOString`, so they compare as strings.
 *
 * @typedef {{ start: string, end: string }} Period
 */

const EARLIEST_TIMESTAMP = '1970-01-01T00:00:00.000Z';
const LATEST_TIMESTAMP = '3000-01-01T00:00:00.000Z';

/** Contains every valid period. */
export const UNBOUNDED_PERIOD = { start: EARLIEST_TIMESTAMP, end: LATEST_TIMESTAMP };

export function isOverlapping(first, second) {
  return first.start < second.end && first.end > second.start;
}

function getDurationMs({ start, end }) {
  return Date.parse(end) - Date.parse(start);
}

export function addMilliseconds(timestamp, durationMs) {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** The period of the same duration that begins at `start`. */
export function movePeriod(period, start) {
  return { start, end: addMilliseconds(start, getDurationMs(period)) };
}

export function compareByStart(first, second) {
  return Date.parse(first.start) - Date.parse(second.start);
}

export function checkTimestamp(timestamp) {
  return timestamp >= EARLIEST_TIMESTAMP && timestamp < LATEST_TIMESTAMP ? null : 'invalid';
}

export function checkEnd({ start, end }) {
  return checkTimestamp(end) ?? (end > start ? null : 'end_not_after_start');
}
