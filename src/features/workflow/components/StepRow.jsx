import { ProcessRowFrame } from './ProcessRowFrame';
import { Text } from '../../../components/Text';
import { getConfirmedStep } from '../../../entities/processes/processState';
import { useTargetSummary } from '../../../entities/processes/targets/useTargetSummary';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** A step that waits for the signed-in user. */
export function StepRow({ process, now }) {
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const { appearance, amountText } = useTargetSummary(process);
  const step = getConfirmedStep(process);
  const requesterName = getUserName(process.requesterId, { isSelfYou: true });

  return (
    <ProcessRowFrame
      process={process}
      now={now}
      appearance={appearance}
      title={step.name}
      subtitle={[process.title, amountText].filter(Boolean).join(' · ')}
      detail={requesterName}
      badge={
        <Text variant="small" color="muted">
          {formatRelativeDateTime(step.dueAt, { isSentenceStart: true })}
        </Text>
      }
    />
  );
}
