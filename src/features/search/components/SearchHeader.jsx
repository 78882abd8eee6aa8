import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';

/** Takes the props of `SearchField`. */
export function SearchHeader(fieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 pb-2.5 pl-3.5 pr-4 pt-1">
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <SearchField {...fieldProps} />
      </View>
    </View>
  );
}
