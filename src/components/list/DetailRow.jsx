import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { RowFrame } from './RowFrame';

/** With an `icon` the row is a setting, and the label is emphasised rather than the value. */
export function DetailRow({ label, value, icon, onPress }) {
  return (
    <RowFrame onPress={onPress} aria-label={value ? `${label}, ${value}` : label}>
      {icon && <Icon name={icon} />}
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3 gap-y-0.5">
        <Text color={icon ? 'text' : 'muted'} className="shrink">
          {label}
        </Text>
        <Text color={icon ? 'muted' : 'text'} selectable={!onPress} className="max-w-full shrink">
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </RowFrame>
  );
}
