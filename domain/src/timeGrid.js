import { isOverlapping } from './periods.js';

const MINUTES_PER_DAY = 24 * 60;
/** A shorter block would have no room for its title. */
const MIN_BLOCK_MINUTES = 30;

/** The wall-clock minute in the device's time zone, which matches the hour labels on a clock-change day too. */
export function getMinuteOfDay(timestamp) {
  const date = new Date(timestamp);
  return date.getHours() * 60 + date.getMinutes();
}

/**
 * Gives each span the first lane that is free. `laneCount` is the number of lanes in the span's
 * cluster: the spans that overlap it, directly or through others.
 *
 * @param {{ from: number, to: number }[]} spans
 */
function assignLanes(spans) {
  const clusters = [];
  for (const span of [...spans].sort(
    (first, second) => first.from - second.from || second.to - first.to,
  )) {
    const isSeparate = clusters.at(-1)?.laneEnds.every(end => end <= span.from) ?? true;
    if (isSeparate) clusters.push({ laneEnds: [], members: [] });

    const { laneEnds, members } = clusters.at(-1);
    const freeLaneIndex = laneEnds.findIndex(end => end <= span.from);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = span.to;
    members.push({ ...span, laneIndex });
  }
  return clusters.flatMap(({ laneEnds, members }) =>
    members.map(member => ({ ...member, laneCount: laneEnds.length })),
  );
}

/** The minutes of the day that `period` covers. It ends after it starts, in a repeated hour too. */
function getMinuteSpan(period, dayPeriod) {
  const startMinute = period.start <= dayPeriod.start ? 0 : getMinuteOfDay(period.start);
  const endMinute = period.end >= dayPeriod.end ? MINUTES_PER_DAY : getMinuteOfDay(period.end);
  const from = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { from, to: Math.max(endMinute, from + MIN_BLOCK_MINUTES) };
}

/** Lays out the periods that touch one day. `from` and `to` are minutes, and lanes are columns. */
export function layOutDay(items, dayPeriod) {
  return assignLanes(
    items
      .filter(item => isOverlapping(item, dayPeriod))
      .map(item => ({ item, ...getMinuteSpan(item, dayPeriod) })),
  );
}

/** Lays out periods as bars across days. `from` and `to` are day indexes, and lanes are rows. */
export function layOutBars(items, dayPeriods) {
  const spans = items.map(item => {
    const overlaps = dayPeriods.map(dayPeriod => isOverlapping(item, dayPeriod));
    return { item, from: overlaps.indexOf(true), to: overlaps.lastIndexOf(true) + 1 };
  });
  return assignLanes(spans.filter(span => span.from !== -1));
}

/** Whether the period lasts a local calendar day or more, which is 23 or 25 hours at a clock change. */
export function isDayLong({ start, end }) {
  const nextDay = new Date(start);
  nextDay.setDate(nextDay.getDate() + 1);
  return end >= nextDay.toISOString();
}
