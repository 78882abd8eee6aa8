import { isAdmin } from '@parafa/domain/users';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ExportButton } from '../../../entities/exports/ExportButton';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { ProductRow } from '../../../entities/products/ProductRow';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { selectRecords } from '../../../sync/overlay';
import { ProductFilters } from '../components/ProductFilters';
import { useProductSearch } from '../hooks/useProductSearch';

function renderProduct({ item }) {
  return <ProductRow product={item} />;
}

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const canEdit = isAdmin(useCurrentUser());
  const { list, clearFilters, ...filters } = useProductSearch();
  const hasProducts = useSelector(state => selectRecords(state, 'product').length > 0);
  const addAction = {
    label: t('products.list.add'),
    onPress: () => navigation.navigate('ProductForm'),
  };
  const hasFloatingButton = canEdit && (list.records.length > 0 || Boolean(clearFilters));

  return (
    <Screen>
      <StackHeader title={t('products.title')} actions={<ExportButton kind="products" />} />
      {(hasProducts || clearFilters) && <ProductFilters {...filters} />}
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
