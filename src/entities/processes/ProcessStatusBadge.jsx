import { getProcessOutcome } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { PendingBadge } from '../../components/PendingBadge';

const STATUS_TONES = {
  running: 'info',
  approved: 'success',
  completed: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function ProcessStatusBadge({ process }) {
  const { t } = useTranslation();
  if (process.isPending) return <PendingBadge />;

  const status = getProcessOutcome(process) ?? process.status;
  const progress = { stepNumber: process.currentStep, stepCount: process.steps.length };
  return <Badge label={t(`workflow.status.${status}`, progress)} tone={STATUS_TONES[status]} />;
}
