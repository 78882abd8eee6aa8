import { isDayLong } from '@parafa/domain/timeGrid';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayBars } from './DayBars';
import { DayChips } from './DayChips';
import { WeekTaskCounts } from './WeekTaskCounts';
import {
  getWeekPeriod,
  listBusyDays,
  listOnDay,
  listWeekDays,
  toDay,
} from '../../../components/calendar/days';
import { HOUR_LABEL_WIDTH } from '../../../components/calendar/gridMetrics';
import { ScrollingTimeGrid } from '../../../components/calendar/ScrollingTimeGrid';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { FloatingButton } from '../../../components/layout/FloatingButton';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Text } from '../../../components/Text';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { useEventItems } from '../hooks/useEventItems';
import { useTaskItems } from '../hooks/useTaskItems';

/** The day or the week of `day`. In a week, `onOpenDay` receives a pressed day. */
export function CalendarGrid({ day, now, isWeek, onChangeDay, onOpenDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = toDay(now);
  const weekDays = listWeekDays(day);
  const week = getWeekPeriod(day);
  const events = useEventItems(week);
  const taskItems = useTaskItems(week, now);
  const longItems = events.items.filter(isDayLong);
  const allItems = [...events.items, ...taskItems];
  const isFreeDay = !isWeek && listOnDay(allItems, day).length === 0;

  if (events.status !== 'ready' && events.items.length === 0) {
    return (
      <ScrollContent>
        <ListPlaceholder list={events} />
      </ScrollContent>
    );
  }
  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <WeekStrip
          day={day}
          today={today}
          markedDays={isWeek ? [] : listBusyDays(allItems, day)}
          inset={isWeek ? HOUR_LABEL_WIDTH : 0}
          onChange={onChangeDay}
          onPressDay={onOpenDay}
        />
        {isWeek && <WeekTaskCounts days={weekDays} items={taskItems} onOpenDay={onOpenDay} />}
        {isWeek && <DayBars days={weekDays} items={longItems} />}
        {!isWeek && <DayChips items={listOnDay([...longItems, ...taskItems], day)} />}
        {isFreeDay && (
          <Text variant="small" color="muted" className="py-1.5 text-center">
            {t('calendar.emptyDay')}
          </Text>
        )}
        {day < today && <OfflineNotice message={t('calendar.offlinePast')} />}
      </View>
      <ScrollingTimeGrid
        key={isWeek}
        days={isWeek ? weekDays : [day]}
        items={events.items.filter(item => !isDayLong(item))}
        now={now}
        hasFloatingButton
        onRefresh={events.refresh}
        onPressSlot={start => navigation.navigate('EventForm', { start })}
      />
      <FloatingButton
        label={t('calendar.newEvent')}
        onPress={() => navigation.navigate('EventForm', { day })}
      />
    </>
  );
}
