import { View } from 'react-native';

import { Text } from '../Text';

/** The first line of a row with a figure. A `value` wider than half of it moves below the title. */
export function TitleWithValue({ title, value, valueColor }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="bodyStrong" numberOfLines={3} className="grow basis-[48%]">
        {title}
      </Text>
      <Text variant="bodyStrong" color={valueColor} isTabular className="shrink">
        {value}
      </Text>
    </View>
  );
}
