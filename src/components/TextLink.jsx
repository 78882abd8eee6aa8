import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function TextLink({ label, onPress, icon, color = 'accent', accessibilityLabel = label }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
