import { getMinuteOfDay, layOutDay } from '@parafa/domain/timeGrid';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getDayPeriod, toDay, toTimestamp } from './days';
import { GridBlock } from './GridBlock';
import { HOUR_HEIGHT, toHeight, toPercent } from './gridMetrics';
import { useFormatters } from '../../i18n/useFormatters';

function HourSlot({ start, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Pressable
      role="button"
      aria-label={t('calendar.chooseSlot', { time: formatDateTime(start) })}
      disabled={!onPress}
      onPress={() => onPress(start)}
      className="border-t border-border active:bg-neutral-soft"
      style={{ height: HOUR_HEIGHT }}
    />
  );
}

function NowLine({ top }) {
  return (
    <View
      testID="now-line"
      className="absolute inset-x-0 h-0.5 bg-accent"
      style={{ top: top - 1, pointerEvents: 'none' }}
    >
      <View className="absolute -left-1 -top-1 h-2.5 w-2.5 rounded-full bg-accent" />
    </View>
  );
}

/** One day of a `TimeGrid`. `hours` are consecutive, and what lies outside them is clipped. */
export function DayColumn({ day, hours, items, now, isCompact, onPressSlot }) {
  const firstMinute = hours[0] * 60;
  const lastMinute = firstMinute + hours.length * 60;
  const nowMinute = getMinuteOfDay(now);
  const hasNowLine = toDay(now) === day && nowMinute >= firstMinute && nowMinute <= lastMinute;
  const blocks = layOutDay(items, getDayPeriod(day))
    .map(block => ({
      ...block,
      from: Math.max(block.from, firstMinute),
      to: Math.min(block.to, lastMinute),
      isEndClipped: block.to > lastMinute,
    }))
    .filter(block => block.to > block.from);

  return (
    <View className={`flex-1 border-b border-border ${isCompact ? 'border-l' : ''}`}>
      {hours.map(hour => (
        <HourSlot key={hour} start={toTimestamp(day, hour)} onPress={onPressSlot} />
      ))}
      {blocks.map(({ item, from, to, laneIndex, laneCount, isEndClipped }) => (
        <View
          key={item.id}
          className={`absolute overflow-hidden pb-px pt-0.5 ${isCompact ? 'px-px' : 'px-0.5'}`}
          style={{
            top: toHeight(from - firstMinute),
            height: toHeight(to - from),
            left: toPercent(laneIndex, laneCount),
            width: toPercent(1, laneCount),
          }}
        >
          <GridBlock
            item={item}
            height={toHeight(to - from)}
            isCompact={isCompact}
            hasOverlap={laneCount > 1}
            isEndClipped={isEndClipped}
          />
        </View>
      ))}
      {hasNowLine && <NowLine top={toHeight(nowMinute - firstMinute)} />}
    </View>
  );
}
