import { Pressable, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';

export function IconButton({
  icon,
  label,
  onPress,
  count,
  color = 'text',
  isPlain = false,
  isDisabled = false,
}) {
  const frameClass = isPlain ? '' : 'border border-border bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={count ? `${label}, ${count}` : label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${frameClass}`}>
        <Icon name={icon} color={color} />
      </View>
      <CountBadge count={count} className="absolute -right-0.5 -top-0.5" />
    </Pressable>
  );
}
