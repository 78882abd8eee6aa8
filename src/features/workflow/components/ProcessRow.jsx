import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { ProcessRowFrame } from '../../../entities/processes/ProcessRowFrame';
import { getConfirmedStep } from '../../../entities/processes/processState';
import { ProcessStatusBadge } from '../../../entities/processes/ProcessStatusBadge';
import { useTargetSummary } from '../../../entities/processes/targets/useTargetSummary';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** A process that the signed-in user follows, with whom it waits for or when it ended. */
export function ProcessRow({ process, now }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { formatShortDate } = useFormatters();
  const getUserName = useUserNames();
  const { appearance, reference } = useTargetSummary(process);
  const step = getConfirmedStep(process);

  function describeProgress() {
    if (!step) return formatShortDate(process.finishedAt ?? process.startedAt);
    return step.assigneeId === user.id
      ? t('workflow.history.yourTurn')
      : getUserName(step.assigneeId);
  }

  return (
    <ProcessRowFrame
      process={process}
      now={now}
      appearance={appearance}
      title={process.title}
      subtitle={joinParts([reference, step?.name ?? process.name])}
      detail={describeProgress()}
      badge={<ProcessStatusBadge process={process} />}
    />
  );
}
