import { isStepOverdue } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';

import { describeLateness } from './describeLateness';
import { useFormatters } from '../../i18n/useFormatters';
import { useNow } from '../records/useNow';

/** When a confirmed active step is due, or how late it is. */
export function useDueLabel(step) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const now = useNow();
  return isStepOverdue(step, now)
    ? describeLateness(t, step, now)
    : formatRelativeDateTime(step.dueAt, { isSentenceStart: true });
}
