import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

const FRAME_CLASS = 'gap-1.5 overflow-hidden rounded-hero p-4';

function HeroColumns({ columns }) {
  // The negative margin clips the divider of each line's first column, also after wrapping.
  return (
    <View className="mt-1.5 overflow-hidden">
      <View className="-ml-[13px] flex-row flex-wrap gap-y-2.5">
        {columns.map(({ label, value }) => (
          <View
            key={label}
            className="min-w-[30%] max-w-full grow gap-[3px] border-l border-hero-divider pl-3 pr-2"
          >
            <Text variant="overline" color="hero-label">
              {label}
            </Text>
            <Text variant="smallStrong" color="hero-value" numberOfLines={2}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** @param {{ columns?: { label: string, value: string }[] }} props */
export function HeroCard({ overline, title, amount, columns = [], onPress }) {
  const { colors } = useTheme();
  const content = (
    <>
      <LinearGradient
        colors={[colors['hero-start'], colors['hero-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {Boolean(overline) && (
        <Text variant="overline" color="hero-label">
          {overline}
        </Text>
      )}
      {Boolean(amount ?? title) && (
        <View className="flex-row items-center gap-2">
          <Text
            variant={amount ? 'display' : 'title'}
            color="hero-text"
            numberOfLines={amount ? 1 : 3}
            adjustsFontSizeToFit={Boolean(amount)}
            className="flex-1"
          >
            {amount ?? title}
          </Text>
          {onPress && <Icon name="arrow-forward" color="hero-text" />}
        </View>
      )}
      {columns.length > 0 && <HeroColumns columns={columns} />}
    </>
  );

  if (!onPress) return <View className={FRAME_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${FRAME_CLASS} active:opacity-80`}>
      {content}
    </Pressable>
  );
}
