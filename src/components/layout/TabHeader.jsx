import { View } from 'react-native';

import { Text } from '../Text';

/** `children` replace the title, for a header with an avatar and a greeting. */
export function TabHeader({ title, actions, children }) {
  return (
    <View className="min-h-[58px] flex-row items-center gap-2 pb-2.5 pl-4 pr-3.5 pt-1">
      <View className="flex-1 flex-row items-center gap-2.5">
        {children ?? (
          <Text variant="display" role="heading" className="shrink">
            {title}
          </Text>
        )}
      </View>
      <View className="flex-row gap-1">{actions}</View>
    </View>
  );
}
