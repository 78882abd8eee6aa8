import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DAYS_PER_WEEK, listWeekDays, shiftDay } from './days';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

function DayButton({ day, isSelected, isToday, isMarked, onPress }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDate } = useFormatters();
  const date = parseISO(day);
  const restingColor = isToday ? 'accent' : 'text';
  const markClass = isSelected ? 'bg-button-label' : 'bg-accent';
  return (
    <Pressable
      role="radio"
      aria-label={`${formatWeekday(day, { isLong: true })}, ${formatDate(day)}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-1 items-center rounded-card pb-1 pt-2 active:opacity-60 ${isSelected ? 'bg-button' : 'bg-transparent'}`}
    >
      <Text
        variant="small"
        color={isSelected ? 'button-label' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`calendar.isoWeekday.${getISODay(date)}`)}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'button-label' : restingColor}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {date.getDate()}
      </Text>
      <View className={`mt-0.5 h-1 w-1 rounded-full ${isMarked ? markClass : 'bg-transparent'}`} />
    </Pressable>
  );
}

/**
 * The week of `day`, with buttons for the weeks around it.
 *
 * @param {{ inset?: number, onPressDay?: (day: string) => void }} props `inset` aligns the days with a grid's columns.
 */
export function WeekStrip({
  day,
  today,
  markedDays = [],
  inset = 0,
  onChange,
  onPressDay = onChange,
}) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const days = listWeekDays(day);

  return (
    <View>
      <View className="-mr-3 -mt-2 flex-row items-center">
        <Text variant="smallStrong" color="muted" className="flex-1">
          {formatDateRange({ from: days[0], to: days.at(-1) }, { isShort: true })}
        </Text>
        {day !== today && <TextLink label={t('common.today')} onPress={() => onChange(today)} />}
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('calendar.previousWeek')}
          onPress={() => onChange(shiftDay(day, -DAYS_PER_WEEK))}
        />
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('calendar.nextWeek')}
          onPress={() => onChange(shiftDay(day, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" className="flex-row" style={{ marginLeft: inset }}>
        {days.map(weekDay => (
          <DayButton
            key={weekDay}
            day={weekDay}
            isSelected={weekDay === day}
            isToday={weekDay === today}
            isMarked={markedDays.includes(weekDay)}
            onPress={() => onPressDay(weekDay)}
          />
        ))}
      </View>
    </View>
  );
}
