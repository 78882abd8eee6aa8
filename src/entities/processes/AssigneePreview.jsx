import { resolveAssigneeId } from '@parafa/domain/assignees';
import { getComparableAmount, isBelowThreshold } from '@parafa/domain/thresholds';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StepKindBadge } from './StepKindBadge';
import { useThresholdLabels } from './useThresholdLabels';
import { joinParts } from '../../components/joinParts';
import { Timeline, TimelineItem } from '../../components/Timeline';
import { useOrganisation } from '../organisations/useOrganisation';
import { selectActiveUsers } from '../users/selectActiveUsers';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

/** Who each step of `template` would go to if the signed-in user started it now. */
export function AssigneePreview({ template, targetType = 'none', target, requesterId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const activeUsers = useSelector(selectActiveUsers);
  const getUserName = useUserNames();
  const { describeThreshold, describeSkip, describeUncomparedAmount } = useThresholdLabels();
  const amount = getComparableAmount(targetType, target, useOrganisation().currency);

  function describeStep(step) {
    if (isBelowThreshold(step, amount)) return describeSkip(step);

    const start = { startedBy: user.id, requesterId: requesterId ?? user.id };
    const name = getUserName(resolveAssigneeId(step, start, activeUsers), { isSelfYou: true });
    const threshold = amount === null ? describeUncomparedAmount(step) : describeThreshold(step);
    const summary = joinParts([name, t('workflow.start.dueDays', { count: step.dueDays })]);
    return threshold ? `${summary}\n${threshold}` : summary;
  }

  return (
    <Timeline>
      {template.steps.map(step => (
        <TimelineItem
          key={step.id}
          number={step.order}
          icon={isBelowThreshold(step, amount) ? 'remove' : undefined}
          title={step.name}
          subtitle={describeStep(step)}
          trailing={<StepKindBadge kind={step.kind} />}
        />
      ))}
    </Timeline>
  );
}
