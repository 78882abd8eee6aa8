import { View } from 'react-native';

import { Icon } from './Icon';
import { TONES } from '../theme/tones';

export function IconTile({ icon, tone = 'neutral', size = 40, isRound = false }) {
  const { fillClass, color } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-input'} ${fillClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
