import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeroCard } from '../../../components/HeroCard';
import { useNow } from '../../../entities/records/useNow';
import { formatDueAt, toEndOfDay } from '../../../entities/tasks/dueTimes';
import { selectMyOpenTasks } from '../../../entities/tasks/taskSelectors';
import { useFormatters } from '../../../i18n/useFormatters';

/** The user's first task that is overdue or due today. Without one, it renders `children`. */
export function DueTaskHero({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useNow();
  const task = useSelector(state => selectMyOpenTasks(state)[0]);
  if (!task?.dueAt || task.dueAt > toEndOfDay(now)) return children;

  return (
    <HeroCard
      overline={t('home.hero.overline')}
      title={task.title}
      columns={[
        { label: t('home.hero.due'), value: formatDueAt(formatters, task.dueAt) },
        { label: t('tasks.field.priority'), value: t(`tasks.priority.${task.priority}`) },
      ]}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    />
  );
}
