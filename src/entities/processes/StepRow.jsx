import { ProcessRowFrame } from './ProcessRowFrame';
import { getConfirmedStep } from './processState';
import { useTargetSummary } from './targets/useTargetSummary';
import { joinParts } from '../../components/joinParts';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useSubstitutionLabel } from '../absences/useSubstitutionLabel';
import { useUserNames } from '../users/useUserNames';

/** The process's active step, with who asked for it and when it is due. */
export function StepRow({ process, now }) {
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const addSubstitution = useSubstitutionLabel();
  const { appearance, amountText } = useTargetSummary(process);
  const step = getConfirmedStep(process);
  const requesterName = getUserName(process.requesterId, { isSelfYou: true });

  return (
    <ProcessRowFrame
      process={process}
      now={now}
      appearance={appearance}
      title={addSubstitution(step.name, step.absentUserId)}
      subtitle={joinParts([process.title, amountText])}
      detail={requesterName}
      badge={
        <Text variant="small" color="muted">
          {formatRelativeDateTime(step.dueAt, { isSentenceStart: true })}
        </Text>
      }
    />
  );
}
