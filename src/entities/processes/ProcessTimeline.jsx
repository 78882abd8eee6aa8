import { useTranslation } from 'react-i18next';

import { StepTimelineItem } from './StepTimelineItem';
import { joinParts } from '../../components/joinParts';
import { Timeline, TimelineItem } from '../../components/Timeline';
import { useFormatters } from '../../i18n/useFormatters';
import { useNow } from '../records/useNow';
import { useUserNames } from '../users/useUserNames';

export function ProcessTimeline({ process }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const now = useNow();
  const describeEvent = (userId, at) =>
    joinParts([getUserName(userId, { isSelfYou: true }), formatRelativeDateTime(at)]);

  return (
    <Timeline>
      <TimelineItem
        icon="play"
        tone="info"
        title={t('workflow.history.started')}
        subtitle={describeEvent(process.startedBy, process.startedAt)}
      />
      {process.steps.map(step => (
        <StepTimelineItem key={step.id} step={step} now={now} />
      ))}
      {process.status === 'cancelled' && (
        <TimelineItem
          icon="stop"
          tone="warning"
          title={t('workflow.history.cancelled')}
          subtitle={describeEvent(process.cancelledBy, process.finishedAt)}
          note={t('workflow.history.quote', { text: process.cancelReason })}
        />
      )}
    </Timeline>
  );
}
