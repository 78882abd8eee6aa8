import { isAdmin } from '@parafa/domain/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/states/EmptyState';
import { ExportButton } from '../../../entities/exports/ExportButton';
import { ProductRow } from '../../../entities/products/ProductRow';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useCurrentUser, useOrganisation } from '../../../entities/users/useCurrentUser';
import { PRODUCT_VIEWS, useProductSearch } from '../hooks/useProductSearch';

function renderProduct({ item }) {
  return <ProductRow product={item} />;
}

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const canEdit = isAdmin(useCurrentUser());
  const { list, query, setQuery, view, setView, clearFilters } = useProductSearch();
  const addAction = {
    label: t('products.list.add'),
    onPress: () => navigation.navigate('ProductForm'),
  };
  const hasFloatingButton = canEdit && (list.records.length > 0 || Boolean(clearFilters));

  return (
    <Screen>
      <StackHeader title={t('products.title')} actions={<ExportButton kind="products" />} />
      <View className="gap-3 px-4 pb-3">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('products.list.searchPlaceholder')}
        />
        <ChipRow>
          {Object.keys(PRODUCT_VIEWS).map(name => (
            <Chip
              key={name}
              role="radio"
              label={t(`products.view.${name}`)}
              isSelected={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </ChipRow>
      </View>
      <GroupedList
        sections={[
          { key: 'products', title: t('products.list.prices', { currency }), items: list.records },
        ]}
        renderItem={renderProduct}
        empty={
          <ListPlaceholder list={list} onClearFilters={clearFilters}>
            <EmptyState
              icon="cube-outline"
              tone="accent"
              title={t('products.empty.title')}
              message={canEdit ? t('products.empty.forAdmin') : t('products.empty.forReader')}
              action={canEdit ? { ...addAction, icon: 'add' } : undefined}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && <FloatingButton {...addAction} />}
    </Screen>
  );
}
