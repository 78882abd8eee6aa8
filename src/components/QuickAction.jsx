import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

export function QuickAction({ label, icon, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-w-[22%] max-w-[50%] grow items-center gap-1 px-0.5 active:opacity-60"
    >
      <LinearGradient
        colors={[colors['outline-start'], colors['outline-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius: 18, padding: 1.5 }}
      >
        <View className="h-[55px] w-[55px] items-center justify-center rounded-[16.5px] bg-surface">
          <Icon name={icon} size={24} color="accent" />
        </View>
      </LinearGradient>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function QuickActionRow({ children }) {
  return <View className="flex-row flex-wrap gap-y-3 py-0.5">{children}</View>;
}
