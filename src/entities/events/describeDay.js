/** The heading of a day in a list, such as "Today, 12 Jan" or "Thursday, 14 Jan". */
export function describeDay({ formatRelativeDate, formatShortDate, formatWeekday }, day) {
  const date = formatShortDate(day);
  const relativeDate = formatRelativeDate(day);
  const dayName = relativeDate === date ? formatWeekday(day, { isLong: true }) : relativeDate;
  return `${dayName}, ${date}`;
}
