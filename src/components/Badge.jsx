import { View } from 'react-native';

import { TONES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }) {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${fillClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}
