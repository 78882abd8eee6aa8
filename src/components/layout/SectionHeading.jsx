import { View } from 'react-native';

import { Text } from '../Text';
import { TextLink } from '../TextLink';

/** @param {{ title: string, hint?: string, link?: { label: string, onPress: () => void } }} props */
export function SectionHeading({ title, hint, link }) {
  return (
    <View className="-my-2.5 min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="heading" role="heading" className="shrink py-2.5">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="muted" className="shrink py-2.5 text-right">
          {hint}
        </Text>
      )}
      {link && <TextLink label={link.label} onPress={link.onPress} />}
    </View>
  );
}
