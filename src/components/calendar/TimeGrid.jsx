import { View } from 'react-native';

import { DayColumn } from './DayColumn';
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from './gridMetrics';
import { Text } from '../Text';

const LABEL_HALF_HEIGHT = 9;

/**
 * Hours down and days across, with overlapping items side by side.
 *
 * @param {{ days: string[], items: import('./GridBlock').GridItem[], now: string, onPressSlot?: (start: string) => void }} props
 */
export function TimeGrid({ days, startHour = 0, endHour = 24, ...columnProps }) {
  const hours = Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
  return (
    <View className="flex-row" style={{ paddingVertical: LABEL_HALF_HEIGHT }}>
      <View aria-hidden style={{ width: HOUR_LABEL_WIDTH }}>
        {[...hours, endHour].map((hour, index) => (
          <View
            key={hour}
            className="absolute"
            style={{ top: index * HOUR_HEIGHT - LABEL_HALF_HEIGHT }}
          >
            <Text
              variant="small"
              color="muted"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {`${String(hour).padStart(2, '0')}:00`}
            </Text>
          </View>
        ))}
      </View>
      {days.map(day => (
        <DayColumn key={day} {...columnProps} day={day} hours={hours} isCompact={days.length > 1} />
      ))}
    </View>
  );
}
