import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function StackHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-3.5 pb-2.5 pt-1">
      <View className="min-w-11 grow basis-0 flex-row">
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="max-w-[56%] shrink text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row justify-end gap-1">{actions}</View>
    </View>
  );
}
