import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getWeekPeriod, listOnDay, listWeekDays, toDay } from '../../../components/calendar/days';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { FloatingButton } from '../../../components/layout/FloatingButton';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { describeDay } from '../../../entities/events/describeDay';
import { useMyEvents } from '../../../entities/events/eventList';
import { EventRow } from '../../../entities/events/EventRow';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { TaskRow } from '../../../entities/tasks/TaskRow';
import { selectMyTasksDueBetween } from '../../../entities/tasks/taskSelectors';
import { useFormatters } from '../../../i18n/useFormatters';

const getKey = ({ event, task }) => (event ?? task).id;

/** A section for each day of the week of `selectedDay` that has events or tasks due. */
function useAgendaSections(selectedDay) {
  const formatters = useFormatters();
  const week = getWeekPeriod(selectedDay);
  const list = useMyEvents(week);
  const tasks = useSelector(state => selectMyTasksDueBetween(state, week.start, week.end));

  const sections = listWeekDays(selectedDay).map(day => ({
    key: day,
    title: describeDay(formatters, day),
    items: [
      ...listOnDay(list.records, day).map(event => ({ event, day })),
      ...tasks.filter(task => toDay(task.dueAt) === day).map(task => ({ task })),
    ],
  }));
  return { list, sections: sections.filter(section => section.items.length > 0) };
}

/** The week of `day` as a list, for a screen on which seven columns would cut every title. */
export function WeekAgenda({ day, now, onChangeDay, onOpenDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, sections } = useAgendaSections(day);
  const today = toDay(now);
  const renderItem = useCallback(
    ({ item }) => (item.task ? <TaskRow task={item.task} now={now} /> : <EventRow {...item} />),
    [now],
  );
  const addAction = {
    label: t('calendar.newEvent'),
    onPress: () => navigation.navigate('EventForm', { day }),
  };

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <WeekStrip
          day={day}
          today={today}
          markedDays={sections.map(section => section.key)}
          onChange={onChangeDay}
          onPressDay={onOpenDay}
        />
        {day < today && <OfflineNotice message={t('calendar.offlinePast')} />}
      </View>
      <GroupedList
        key={day}
        sections={sections}
        renderItem={renderItem}
        getKey={getKey}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon="calendar-outline"
              tone="info"
              title={t('calendar.emptyWeek')}
              message={t('calendar.emptyToday.message')}
              action={{ ...addAction, icon: 'add' }}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        hasFloatingButton
      />
      {sections.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
}
