import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function DashedButton({ label, icon = 'add', onPress, isDisabled = false }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-card border border-dashed border-muted px-4 py-2 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={18} />
      <Text variant="bodyStrong" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
