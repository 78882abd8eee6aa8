import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioChips } from '../../../components/RadioChips';
import { SearchField } from '../../../components/SearchField';
import { PRODUCT_VIEWS } from '../hooks/useProductSearch';

/** Its props come from `useProductSearch`. */
export function ProductFilters({ query, setQuery, view, setView }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-4 pb-3">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('products.list.searchPlaceholder')}
      />
      <RadioChips
        label={t('products.field.kind')}
        options={Object.keys(PRODUCT_VIEWS).map(value => ({
          value,
          label: t(`products.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
}
