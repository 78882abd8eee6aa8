import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TONE_ICONS, TONES } from '../theme/tones';

export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, action }) {
  const { fillClass, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2.5 rounded-input px-3 ${fillClass}`}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        className="flex-1 flex-row items-start gap-2 py-2.5"
      >
        <Icon name={icon} size={18} color={color} />
        <View className="flex-1">
          {Boolean(title) && (
            <Text variant="smallStrong" color={color}>
              {title}
            </Text>
          )}
          <Text variant="small" color={color}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <View className="max-w-[40%]">
          <TextLink label={action.label} onPress={action.onPress} color={color} />
        </View>
      )}
    </View>
  );
}
