import { isTaskOverdue } from '@parafa/domain/tasks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { PendingBadge } from '../../components/PendingBadge';
import { describeLateness } from '../processes/describeLateness';

function isUrgent(task) {
  return task.status === 'open' && task.priority === 'high';
}

export function hasTaskBadges(task, now) {
  return Boolean(task.isPending) || isUrgent(task) || isTaskOverdue(task, now);
}

export function TaskBadges({ task, now }) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 shrink flex-row flex-wrap gap-1.5">
      {isTaskOverdue(task, now) && <Badge label={describeLateness(t, task, now)} tone="overdue" />}
      {isUrgent(task) && <Badge label={t('tasks.priority.high')} tone="warning" icon="flag" />}
      {task.isPending && <PendingBadge />}
    </View>
  );
}
