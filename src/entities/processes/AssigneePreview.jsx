import { resolveAssigneeId } from '@parafa/domain/assignees';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StepKindBadge } from './StepKindBadge';
import { Timeline, TimelineItem } from '../../components/Timeline';
import { selectActiveUsers } from '../users/selectActiveUsers';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

/** Who each step of `template` would go to if the signed-in user started it now. */
export function AssigneePreview({ template, requesterId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const activeUsers = useSelector(selectActiveUsers);
  const getUserName = useUserNames();

  function describeStep(step) {
    const start = { startedBy: user.id, requesterId: requesterId ?? user.id };
    const name = getUserName(resolveAssigneeId(step, start, activeUsers), { isSelfYou: true });
    return `${name} · ${t('workflow.start.dueDays', { count: step.dueDays })}`;
  }

  return (
    <Timeline>
      {template.steps.map(step => (
        <TimelineItem
          key={step.id}
          number={step.order}
          title={step.name}
          subtitle={describeStep(step)}
          trailing={<StepKindBadge kind={step.kind} />}
        />
      ))}
    </Timeline>
  );
}
