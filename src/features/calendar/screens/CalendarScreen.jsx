import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { toDay } from '../../../components/calendar/days';
import { GoToDateButton } from '../../../components/calendar/GoToDateButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useNow } from '../../../entities/records/useNow';
import { TaskList } from '../../../entities/tasks/TaskList';
import { useFormatters } from '../../../i18n/useFormatters';
import { CalendarGrid } from '../components/CalendarGrid';
import { WeekAgenda } from '../components/WeekAgenda';

const VIEWS = ['tasks', 'day', 'week'];
/** The narrowest screen, at the default text size, on which a week's column fits a long word. */
const MIN_WEEK_GRID_WIDTH = 600;

function EventView({ isWeek, ...viewProps }) {
  const { width, fontScale } = useWindowDimensions();
  if (isWeek && width / fontScale < MIN_WEEK_GRID_WIDTH) return <WeekAgenda {...viewProps} />;
  return <CalendarGrid isWeek={isWeek} {...viewProps} />;
}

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
        <EventView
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
