import { isStepOverdue } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';

import { LateBadge } from './LateBadge';
import { useThresholdLabels } from './useThresholdLabels';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { TimelineItem } from '../../components/Timeline';
import { useFormatters } from '../../i18n/useFormatters';
import { useSubstitutionLabel } from '../absences/useSubstitutionLabel';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

const MARKERS = {
  active: { tone: 'accent' },
  overdue: { tone: 'overdue' },
  waiting: { tone: 'neutral' },
  done: { tone: 'success', icon: 'checkmark' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'danger', icon: 'close' },
  skipped: { tone: 'neutral', icon: 'remove' },
};

function useStepSubtitle(step) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const addSubstitution = useSubstitutionLabel();
  const { describeSkip } = useThresholdLabels();
  const userId = step.finishedBy ?? step.assigneeId;
  const name = getUserName(userId, { isSelfYou: true });
  const assigneeLabel = addSubstitution(name, step.absentUserId);

  if (step.isBelowThreshold) return describeSkip(step);
  if (step.status === 'skipped') return t('workflow.history.skipped');
  if (!userId) return t('workflow.history.unassigned');
  if (step.finishedAt) {
    const assignee = getUserName(step.assigneeId);
    const actor =
      userId === step.assigneeId
        ? assigneeLabel
        : t('workflow.history.actedFor', { name, assignee });
    const time = formatRelativeDateTime(step.finishedAt);
    return t(`workflow.history.${step.status}`, { name: actor, time });
  }
  if (!step.dueAt) return t('workflow.history.waiting', { name });
  return t('workflow.history.due', {
    name: assigneeLabel,
    time: formatRelativeDateTime(step.dueAt),
  });
}

/** The i18next context that words a reassignment by its cause. */
function getReassignmentContext({ fromUserId, toUserId, byUserId, absentUserId }) {
  if (absentUserId) return toUserId === absentUserId ? 'afterAbsence' : 'duringAbsence';
  return byUserId === fromUserId ? undefined : 'byAdmin';
}

function ReassignmentNote({ reassignment }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const { fromUserId, toUserId, byUserId, absentUserId, comment, at } = reassignment;
  return (
    <Text variant="small" color="muted" className="mt-1" selectable>
      {t('workflow.history.reassigned', {
        context: getReassignmentContext(reassignment),
        absent: getUserName(absentUserId),
        from: getUserName(fromUserId),
        to: getUserName(toUserId),
        by: getUserName(byUserId),
        time: formatRelativeDateTime(at),
      })}
      {comment && `\n${t('workflow.history.quote', { text: comment })}`}
    </Text>
  );
}

export function StepTimelineItem({ step, now }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const subtitle = useStepSubtitle(step);
  const isOverdue = isStepOverdue(step, now);
  const isMyTurn = step.status === 'active' && step.dueAt !== null && step.assigneeId === user.id;
  const turnBadge = isMyTurn && <Badge label={t('workflow.history.yourTurn')} tone="accent" />;

  return (
    <TimelineItem
      {...(isOverdue ? MARKERS.overdue : MARKERS[step.status])}
      number={step.order}
      title={step.name}
      subtitle={subtitle}
      note={step.comment && t('workflow.history.quote', { text: step.comment })}
      trailing={isOverdue ? <LateBadge step={step} now={now} /> : turnBadge}
    >
      {step.reassignments.map((reassignment, index) => (
        <ReassignmentNote key={index} reassignment={reassignment} />
      ))}
    </TimelineItem>
  );
}
