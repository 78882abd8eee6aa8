import { joinParts } from '../../../components/joinParts';
import { ProcessRowFrame } from '../../../entities/processes/ProcessRowFrame';
import { getConfirmedStep } from '../../../entities/processes/processState';
import { ProcessStatusBadge } from '../../../entities/processes/ProcessStatusBadge';
import { useTargetSummary } from '../../../entities/processes/targets/useTargetSummary';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** A process that the signed-in user follows, with whom it waits for or when it ended. */
export function ProcessRow({ process, now }) {
  const { formatShortDate } = useFormatters();
  const getUserName = useUserNames();
  const { appearance, reference } = useTargetSummary(process);
  const step = getConfirmedStep(process);

  return (
    <ProcessRowFrame
      process={process}
      now={now}
      appearance={appearance}
      title={process.title}
      subtitle={joinParts([reference, step?.name ?? process.name])}
      detail={
        step
          ? getUserName(step.assigneeId, { isSelfYou: true })
          : formatShortDate(process.finishedAt ?? process.startedAt)
      }
      badge={<ProcessStatusBadge process={process} />}
    />
  );
}
