import { Pressable, View } from 'react-native';

import { joinParts } from './joinParts';
import { Text } from './Text';
import { SHADOWS } from '../theme/shadows';
import { useTheme } from '../theme/ThemeProvider';

function Segment({ label, count, isSelected, onPress }) {
  const text = joinParts([label, count]);
  return (
    <Pressable
      role="tab"
      aria-label={text}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-[22%] shrink grow p-[3px] active:opacity-60"
    >
      <View
        className={`grow justify-center rounded-[10px] px-1 py-1 ${isSelected ? 'bg-raised' : ''}`}
        style={isSelected ? { boxShadow: SHADOWS.raised } : undefined}
      >
        <Text
          variant="smallStrong"
          color={isSelected ? 'text' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

/** @param {{ options: { value: string, label: string, count?: number }[] }} props */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      className="flex-row rounded-input"
      style={{ backgroundColor: colors.track }}
    >
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
