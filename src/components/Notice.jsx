import { View } from 'react-native';

import { Icon } from './Icon';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TONE_ICONS, TONES } from '../theme/tones';

export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, action }) {
  const { fillClass, color } = TONES[tone];
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      className={`rounded-input px-3 ${isNarrow ? '' : 'flex-row items-center gap-2.5'} ${fillClass}`}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        className={`flex-row items-start gap-2 py-2.5 ${isNarrow ? '' : 'flex-1'}`}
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
        <View className={isNarrow ? '-mt-3 items-start pl-[26px]' : 'max-w-[40%]'}>
          <TextLink label={action.label} onPress={action.onPress} color={color} />
        </View>
      )}
    </View>
  );
}
