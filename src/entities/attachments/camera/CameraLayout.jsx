import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';

export function CameraLayout({ title, headerAction, controls, onClose, children }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-2 px-3.5 py-2">
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text variant="bodyStrong" role="heading" className="flex-1 text-center">
          {title}
        </Text>
        <View className="w-11">{headerAction}</View>
      </View>
      <View className="flex-1 overflow-hidden">{children}</View>
      <View className="min-h-28 justify-center gap-3 p-4">{controls}</View>
    </>
  );
}
