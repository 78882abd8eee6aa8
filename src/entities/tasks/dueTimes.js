import { endOfDay } from 'date-fns/endOfDay';

/** A task with a due date and no time is due at the end of that day, in the phone's time zone. */
export function toEndOfDay(date) {
  return endOfDay(date).toISOString();
}

export function hasDueTime(dueAt) {
  return dueAt !== null && dueAt !== toEndOfDay(dueAt);
}

export function formatDueAt(formatters, dueAt) {
  const format = hasDueTime(dueAt)
    ? formatters.formatRelativeDateTime
    : formatters.formatRelativeDate;
  return format(dueAt, { isSentenceStart: true });
}
