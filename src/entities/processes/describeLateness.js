import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export function describeLateness(t, step, now) {
  const dayCount = differenceInCalendarDays(now, step.dueAt);
  return dayCount === 0 ? t('workflow.overdue') : t('workflow.daysLate', { count: dayCount });
}
