const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Minutes below an hour, hours below a day, then days with hours. */
export function formatDuration(t, seconds) {
  const minuteCount = Math.round(seconds / 60);
  if (minuteCount === 0) return t('reports.duration.underMinute');
  if (minuteCount < MINUTES_PER_HOUR) return t('reports.duration.minutes', { count: minuteCount });

  const hourCount = Math.round(minuteCount / MINUTES_PER_HOUR);
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  const remainingHourCount = hourCount % HOURS_PER_DAY;
  return [
    dayCount > 0 && t('reports.duration.days', { count: dayCount }),
    remainingHourCount > 0 && t('reports.duration.hours', { count: remainingHourCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
