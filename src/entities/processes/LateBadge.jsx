import { useTranslation } from 'react-i18next';

import { describeLateness } from './describeLateness';
import { Badge } from '../../components/Badge';

export function LateBadge({ step, now }) {
  const { t } = useTranslation();
  return <Badge label={describeLateness(t, step, now)} tone="overdue" />;
}
