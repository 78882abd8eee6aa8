import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../../components/HeroCard';
import { formatDueAt } from '../../../../entities/tasks/dueTimes';
import { useFormatters } from '../../../../i18n/useFormatters';

export function TaskHero({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();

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
