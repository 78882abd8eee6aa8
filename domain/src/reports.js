import { collectErrors, isCalendarDate } from './validation.js';

/** @typedef {{ from: string, to: string }} ReportPeriod Both are `YYYY-MM-DD`, and both are included. */

const MAX_REPORT_MONTH_COUNT = 36;

/** The offsets of each preset's first and last month from the current one, given its index in the year. */
const PRESET_MONTH_OFFSETS = {
  this_month: () => [0, 0],
  last_month: () => [-1, -1],
  this_quarter: monthIndex => [-(monthIndex % 3), 0],
  last_6_months: () => [-5, 0],
  last_12_months: () => [-11, 0],
  this_year: monthIndex => [-monthIndex, 0],
  last_year: monthIndex => [-monthIndex - 12, -monthIndex - 1],
};

export const REPORT_PRESETS = Object.keys(PRESET_MONTH_OFFSETS);
export const DEFAULT_REPORT_PRESET = 'last_6_months';

/** The number of months since January of year 0. */
function toMonthOrdinal(date) {
  const [year, month] = date.split('-').map(Number);
  return year * 12 + month - 1;
}

/** Day 0 is the last day of the month before. */
function toDate(monthOrdinal, day) {
  const time = Date.UTC(Math.floor(monthOrdinal / 12), monthOrdinal % 12, day);
  return new Date(time).toISOString().slice(0, 10);
}

/** A preset that includes the current month ends `today`. @returns {ReportPeriod} */
export function getPresetPeriod(preset, today) {
  const monthOrdinal = toMonthOrdinal(today);
  const [firstOffset, lastOffset] = PRESET_MONTH_OFFSETS[preset](monthOrdinal % 12);
  return {
    from: toDate(monthOrdinal + firstOffset, 1),
    to: lastOffset === 0 ? today : toDate(monthOrdinal + lastOffset + 1, 0),
  };
}

/** Each calendar month that `period` touches, as `YYYY-MM` with its days inside `period`. */
export function splitIntoMonths({ from, to }) {
  const firstOrdinal = toMonthOrdinal(from);
  const length = toMonthOrdinal(to) - firstOrdinal + 1;
  return Array.from({ length }, (_, index) => ({
    month: toDate(firstOrdinal + index, 1).slice(0, 7),
    from: index === 0 ? from : toDate(firstOrdinal + index, 1),
    to: index === length - 1 ? to : toDate(firstOrdinal + index + 1, 0),
  }));
}

function checkReportDate(date) {
  if (!date) return 'required';
  return date.startsWith('2') && isCalendarDate(date) ? null : 'invalid_report_date';
}

function checkPeriodLength({ from, to }) {
  if (to < from) return 'period_reversed';
  const monthCount = toMonthOrdinal(to) - toMonthOrdinal(from) + 1;
  return monthCount > MAX_REPORT_MONTH_COUNT ? 'report_period_too_long' : null;
}

export function validateReportPeriod({ from, to }) {
  const dateErrors = collectErrors({ from: checkReportDate(from), to: checkReportDate(to) });
  return dateErrors.length > 0
    ? dateErrors
    : collectErrors({ to: checkPeriodLength({ from, to }) });
}

/** The share of closed opportunities that were won, from 0 to 1, or null if none was closed. */
export function getWinRate(wonCount, lostCount) {
  const closedCount = wonCount + lostCount;
  return closedCount === 0 ? null : wonCount / closedCount;
}
