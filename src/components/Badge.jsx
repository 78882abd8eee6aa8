import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from '../theme/tones';

export function Badge({ label, tone = 'neutral', icon }) {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${fillClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
