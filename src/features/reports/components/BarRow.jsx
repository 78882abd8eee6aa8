import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RowFrame } from '../../../components/list/RowFrame';
import { TitleWithValue } from '../../../components/list/TitleWithValue';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';

/** One bar of a horizontal chart. `fraction` (0 to 1) is its length, and `color` a colour role. */
export function BarRow({ label, value, detail, fraction, color, onPress }) {
  const { colors } = useTheme();
  return (
    <RowFrame onPress={onPress}>
      <View className="flex-1 gap-1.5">
        <TitleWithValue title={label} value={value} valueColor={onPress ? 'text' : 'muted'} />
        <View aria-hidden className="h-2 rounded-full bg-neutral-soft">
          {fraction > 0 && (
            <View
              className="h-2 min-w-2 rounded-full"
              style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
            />
          )}
        </View>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <View className="w-[18px]">
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
    </RowFrame>
  );
}
