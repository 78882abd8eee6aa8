import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { joinParts } from '../../../components/joinParts';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useNow } from '../../../entities/records/useNow';
import { formatDueAt } from '../../../entities/tasks/dueTimes';
import { hasTaskBadges, TaskBadges } from '../../../entities/tasks/TaskBadges';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

export function TaskSummary({ task }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getUserName = useUserNames();
  const now = useNow();
  const columns = [
    { label: t('tasks.field.assignee'), value: getUserName(task.assigneeId) },
    { label: t('tasks.field.creator'), value: getUserName(task.creatorId) },
  ];

  return (
    <>
      {hasTaskBadges(task, now) && <TaskBadges task={task} now={now} />}
      <Text variant="title" role="heading" selectable>
        {task.title}
      </Text>
      {task.status === 'done' && (
        <Notice
          tone="success"
          title={t('tasks.section.done')}
          message={joinParts([
            getUserName(task.completedBy),
            formatters.formatRelativeDateTime(task.completedAt),
          ])}
        />
      )}
      <HeroCard
        overline={t('tasks.field.dueAt')}
        title={task.dueAt ? formatDueAt(formatters, task.dueAt) : t('tasks.section.undated')}
        columns={columns}
      />
    </>
  );
}
