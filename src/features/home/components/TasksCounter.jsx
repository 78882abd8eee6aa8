import { isTaskOverdue } from '@parafa/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CounterTile } from '../../../components/CounterTile';
import { useNow } from '../../../entities/records/useNow';
import { selectMyOpenTasks } from '../../../entities/tasks/taskSelectors';

export function TasksCounter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useSelector(selectMyOpenTasks);
  const now = useNow();

  return (
    <CounterTile
      label={t('home.counter.tasks')}
      count={tasks.length}
      lateCount={tasks.filter(task => isTaskOverdue(task, now)).length}
      icon="checkbox-outline"
      tone="info"
      onPress={() => navigation.navigate('Calendar', { view: 'tasks' })}
    />
  );
}
