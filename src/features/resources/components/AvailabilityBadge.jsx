import { getAvailability } from '@parafa/domain/bookings';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { toDay } from '../../../components/calendar/days';
import { useFormatters } from '../../../i18n/useFormatters';

export function AvailabilityBadge({ resource, bookings, now }) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormatters();
  if (!resource.active) return <Badge label={t('resources.archived')} />;

  const { isFree, until } = getAvailability(bookings, resource.id, now);
  const isUntilToday = until !== null && toDay(until) === toDay(now);
  if (isFree && !isUntilToday) return <Badge tone="success" label={t('resources.freeNow')} />;

  const time = isUntilToday ? formatTime(until) : formatShortDate(until);
  if (isFree) return <Badge tone="success" label={t('resources.freeUntil', { time })} />;
  return <Badge tone="warning" label={t('resources.busyUntil', { time })} />;
}
