import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

/** Decorative: the control that shows it includes `count` in its label. */
export function CountBadge({ count, className = '' }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1 ${className}`}
    >
      <Text variant="tab" color="on-solid" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
