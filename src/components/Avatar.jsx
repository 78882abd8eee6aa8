import { View } from 'react-native';

import { Text } from './Text';
import { TONES } from '../theme/tones';

const AVATAR_TONES = ['accent', 'info', 'success', 'warning'];

const SIZES = {
  small: { sizeClass: 'h-7 w-7', variant: 'tab' },
  medium: { sizeClass: 'h-10 w-10', variant: 'smallStrong' },
  large: { sizeClass: 'h-12 w-12', variant: 'heading' },
  extraLarge: { sizeClass: 'h-14 w-14', variant: 'title' },
};

function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([letter]) => letter.toUpperCase())
    .join('');
}

function getTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export function Avatar({ name, size = 'medium' }) {
  const { sizeClass, variant } = SIZES[size];
  const { fillClass, color } = TONES[getTone(name)];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${sizeClass} ${fillClass}`}
    >
      <Text variant={variant} color={color} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
