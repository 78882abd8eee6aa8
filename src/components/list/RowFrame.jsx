import { Pressable, View } from 'react-native';

const FRAME_CLASS = 'min-h-11 flex-row items-center gap-3 px-3.5 py-3';

/** Without an `aria-label`, a screen reader reads every text in the row, badges included. */
export function RowFrame({ onPress, role = 'button', children, ...props }) {
  if (!onPress) return <View className={FRAME_CLASS}>{children}</View>;
  return (
    <Pressable
      role={role}
      onPress={onPress}
      className={`${FRAME_CLASS} active:bg-neutral-soft`}
      {...props}
    >
      {children}
    </Pressable>
  );
}
