import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** `role` is `checkbox` or `radio` for a chip that holds a value. On a `button`, `isSelected` is only emphasis. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  role = 'button',
}) {
  const color = isSelected ? 'accent' : 'text';
  const fillClass = isSelected ? 'border-accent bg-accent-soft' : 'border-border bg-surface';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`max-w-full py-[5px] active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-1 ${fillClass}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="smallStrong" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** Scrolls to the screen's edges, or wraps. The negative margin cancels the chips' touch padding. */
export function ChipRow({ isWrapping = false, children }) {
  if (isWrapping) return <View className="-my-[5px] flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-4 -my-[5px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
