import { useTranslation } from 'react-i18next';

import { ProcessRowFrame } from './ProcessRowFrame';
import { getConfirmedStep } from './processState';
import { useTargetSummary } from './targets/useTargetSummary';
import { joinParts } from '../../components/joinParts';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useUserNames } from '../users/useUserNames';

/** The process's active step, with who asked for it and when it is due. */
export function StepRow({ process, now }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const { appearance, amountText } = useTargetSummary(process);
  const step = getConfirmedStep(process);
  const requesterName = getUserName(process.requesterId, { isSelfYou: true });
  const substitutionText =
    step.absentUserId && t('workflow.inbox.inPlaceOf', { name: getUserName(step.absentUserId) });

  return (
    <ProcessRowFrame
      process={process}
      now={now}
      appearance={appearance}
      title={step.name}
      subtitle={joinParts([process.title, amountText])}
      detail={requesterName}
      note={substitutionText}
      badge={
        <Text variant="small" color="muted">
          {formatRelativeDateTime(step.dueAt, { isSentenceStart: true })}
        </Text>
      }
    />
  );
}
