import { isTaskOverdue } from '@parafa/domain/tasks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getDayPeriod, toDay } from '../../../components/calendar/days';
import { selectMyTasksDueBetween } from '../../../entities/tasks/taskSelectors';

/** The user's open tasks due in a period, as `GridItem`s that last their due day. */
export function useTaskItems({ start, end }, now) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useSelector(state => selectMyTasksDueBetween(state, start, end));

  return tasks.map(task => {
    const { id, title, dueAt } = task;
    const isOverdue = isTaskOverdue(task, now);
    return {
      id,
      title,
      ...getDayPeriod(toDay(dueAt)),
      label: t(isOverdue ? 'calendar.overdueTask' : 'calendar.dueTask', { title }),
      icon: isOverdue ? 'alarm-outline' : 'checkbox-outline',
      tone: isOverdue ? 'overdue' : 'info',
      onPress: () => navigation.navigate('TaskDetail', { id }),
    };
  });
}
