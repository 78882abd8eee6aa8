import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

export function describeLateness(t, step, now) {
  const dayCount = differenceInCalendarDays(now, step.dueAt);
  return dayCount === 0 ? t('workflow.overdue') : t('workflow.daysLate', { count: dayCount });
}

export function LateBadge({ step, now }) {
  const { t } = useTranslation();
  return <Badge label={describeLateness(t, step, now)} tone="overdue" />;
}
