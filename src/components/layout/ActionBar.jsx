import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../ButtonRow';
import { Text } from '../Text';

export function ActionBar({ caption, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View className="gap-2 px-4 py-3">
        {Boolean(caption) && (
          <Text variant="small" color="muted" className="text-center">
            {caption}
          </Text>
        )}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}
