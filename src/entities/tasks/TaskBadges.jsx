import { isTaskOverdue } from '@parafa/domain/tasks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { PendingBadge } from '../../components/PendingBadge';
import { describeLateness } from '../processes/describeLateness';

const PRIORITY_APPEARANCE = {
  high: { tone: 'warning', icon: 'flag' },
  low: { tone: 'neutral', icon: 'flag-outline' },
};

function hasPriorityBadge(task) {
  return task.status === 'open' && task.priority in PRIORITY_APPEARANCE;
}

export function hasTaskBadges(task, now) {
  return Boolean(task.isPending) || hasPriorityBadge(task) || isTaskOverdue(task, now);
}

export function TaskBadges({ task, now }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isTaskOverdue(task, now) && <Badge label={describeLateness(t, task, now)} tone="overdue" />}
      {hasPriorityBadge(task) && (
        <Badge
          label={t(`tasks.priority.${task.priority}`)}
          {...PRIORITY_APPEARANCE[task.priority]}
        />
      )}
      {task.isPending && <PendingBadge />}
    </View>
  );
}
