import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toDay } from '../../../components/calendar/days';
import { GoToDateButton } from '../../../components/calendar/GoToDateButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useNow } from '../../../entities/records/useNow';
import { TaskList } from '../../../entities/tasks/TaskList';
import { useFormatters } from '../../../i18n/useFormatters';
import { CalendarGrid } from '../components/CalendarGrid';

const VIEWS = ['tasks', 'day', 'week'];

export function CalendarScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const now = useNow();
  const [day, setDay] = useState(() => toDay(now));
  const view = VIEWS.includes(route.params?.view) ? route.params.view : 'day';
  const isTaskView = view === 'tasks';
  const setView = value => navigation.setParams({ view: value });

  function openDay(pressedDay) {
    setDay(pressedDay);
    setView('day');
  }

  return (
    <Screen>
      <StackHeader
        title={isTaskView ? t('calendar.view.tasks') : formatMonth(day)}
        actions={!isTaskView && <GoToDateButton day={day} onChange={setDay} />}
      />
      <View className="px-4 pb-3">
        <SegmentedControl
          options={VIEWS.map(value => ({ value, label: t(`calendar.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {isTaskView ? (
        <TaskList />
      ) : (
        <CalendarGrid
          day={day}
          now={now}
          isWeek={view === 'week'}
          onChangeDay={setDay}
          onOpenDay={openDay}
        />
      )}
    </Screen>
  );
}
