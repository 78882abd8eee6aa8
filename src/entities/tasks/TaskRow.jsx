import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDueAt } from './dueTimes';
import { RELATED_KINDS } from './relatedKinds';
import { hasTaskBadges, TaskBadges } from './TaskBadges';
import { TaskCheckbox } from './TaskCheckbox';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { useCachedRecord } from '../records/useRecord';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

function useTimeLabel({ completedAt, dueAt }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (completedAt) return t('tasks.row.done', { date: formatters.formatRelativeDate(completedAt) });
  return dueAt && formatDueAt(formatters, dueAt);
}

function usePersonLabel({ assigneeId, creatorId }, subjectId) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const currentUserId = useCurrentUser().id;
  const listOwnerId = subjectId ?? currentUserId;
  if (assigneeId !== listOwnerId) return t('tasks.row.for', { name: getUserName(assigneeId) });
  if (creatorId === listOwnerId) return null;
  if (creatorId === currentUserId) return t('tasks.row.fromYou');
  return t('tasks.row.from', { name: getUserName(creatorId) });
}

/**
 * @param {{ task: object, now: string, subjectId?: string, isRelatedHidden?: boolean }} props
 *   `subjectId` is the user whose tasks are listed, and whom the row need not name. It defaults to
 *   the signed-in user.
 */
export const TaskRow = memo(function TaskRow({ task, now, subjectId, isRelatedHidden = false }) {
  const navigation = useNavigation();
  const relatedRecord = useCachedRecord(task.relatedType, isRelatedHidden ? null : task.relatedId);
  const labels = [
    useTimeLabel(task),
    usePersonLabel(task, subjectId),
    relatedRecord && RELATED_KINDS[task.relatedType].getTitle(relatedRecord),
  ];

  return (
    <View className="min-h-14 flex-row items-center">
      <TaskCheckbox task={task} />
      <View className="flex-1">
        <ListRow
          title={task.title}
          titleColor={task.status === 'done' ? 'muted' : 'text'}
          subtitle={joinParts(labels)}
          badge={
            hasTaskBadges(task, now) && (
              <View className="mt-1 shrink">
                <TaskBadges task={task} now={now} />
              </View>
            )
          }
          onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
        />
      </View>
    </View>
  );
});
