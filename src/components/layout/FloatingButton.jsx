import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../theme/shadows';
import { Icon } from '../Icon';

export function FloatingButton({ label, icon = 'add', onPress }) {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-4 h-14 w-14 items-center justify-center rounded-full bg-button active:opacity-80"
      style={{ bottom: 16 + (isAboveTabBar ? 0 : bottom), boxShadow: SHADOWS.floating }}
    >
      <Icon name={icon} size={28} color="button-label" />
    </Pressable>
  );
}
