import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { listOnDay } from '../../../components/calendar/days';
import { HOUR_LABEL_WIDTH, MAX_GRID_FONT_SCALE } from '../../../components/calendar/gridMetrics';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { TONES } from '../../../theme/tones';

function TaskCount({ day, items, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (items.length === 0) return null;

  // The first is the earliest due, so it is overdue if any is.
  const { tone, icon } = items[0];
  const { fillClass, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={t('calendar.dueTaskCount', { count: items.length, date: formatShortDate(day) })}
      hitSlop={{ top: 11, bottom: 11 }}
      onPress={onPress}
      className={`h-[22px] flex-row items-center justify-center gap-0.5 rounded-md active:opacity-60 ${fillClass}`}
    >
      <Icon name={icon} size={12} color={color} />
      <Text variant="tab" color={color} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {items.length}
      </Text>
    </Pressable>
  );
}

/** A week's columns are too narrow for titles, so each day shows how many tasks are due. */
export function WeekTaskCounts({ days, items, onOpenDay }) {
  if (items.length === 0) return null;
  return (
    <View className="flex-row" style={{ marginLeft: HOUR_LABEL_WIDTH }}>
      {days.map(day => (
        <View key={day} className="flex-1 px-px">
          <TaskCount day={day} items={listOnDay(items, day)} onPress={() => onOpenDay(day)} />
        </View>
      ))}
    </View>
  );
}
