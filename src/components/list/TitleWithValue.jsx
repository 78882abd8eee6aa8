import { View } from 'react-native';

import { Text } from '../Text';

const SHORT_TITLE_LENGTH = 12;

/** The first line of a row with a figure. `value` moves below a title that it leaves too little room. */
export function TitleWithValue({ title, value, valueColor }) {
  // A long title wraps in half of the line. A short one needs only its own width.
  const basisClass = title.length > SHORT_TITLE_LENGTH ? 'basis-[48%]' : '';
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="bodyStrong" numberOfLines={3} className={`grow ${basisClass}`}>
        {title}
      </Text>
      <Text variant="bodyStrong" color={valueColor} isTabular className="shrink">
        {value}
      </Text>
    </View>
  );
}
