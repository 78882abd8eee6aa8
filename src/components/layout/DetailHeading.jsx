import { View } from 'react-native';

import { Text } from '../Text';

/** A record's title on its detail screen. `children` are the badges above it. */
export function DetailHeading({ title, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
      <Text variant="title" role="heading" selectable>
        {title}
      </Text>
    </View>
  );
}
