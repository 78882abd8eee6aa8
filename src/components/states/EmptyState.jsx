import { View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { StateIllustration } from './StateIllustration';

/** @param {{ action?: { label: string, onPress: () => void, icon?: string, variant?: string } }} props */
export function EmptyState({ icon = 'scan-outline', tone = 'accent', title, message, action }) {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <StateIllustration icon={icon} tone={tone} />
      <Text variant="title" role="heading" className="mt-6 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="mt-3 max-w-[310px] text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-6 min-w-40" />}
    </View>
  );
}
