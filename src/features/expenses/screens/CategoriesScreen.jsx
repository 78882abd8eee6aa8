import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { PendingBadge } from '../../../components/PendingBadge';
import { CatalogueList } from '../components/CatalogueList';
import { useCategoryList } from '../hooks/useCatalogue';

export function CategoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const list = useCategoryList();
  const renderCategory = useCallback(
    ({ item: { id, name, active, isPending } }) => (
      <ListRow
        leading={<IconTile icon="pricetag-outline" tone={active ? 'success' : 'neutral'} />}
        title={name}
        trailing={isPending && <PendingBadge />}
        hasChevron
        onPress={() => navigation.navigate('ExpenseCategoryForm', { id })}
      />
    ),
    [navigation],
  );

  return (
    <CatalogueList
      title={t('expenses.categories.title')}
      list={list}
      sections={[
        { key: 'active', items: list.records.filter(category => category.active) },
        {
          key: 'archived',
          title: t('expenses.catalogue.archived'),
          items: list.records.filter(category => !category.active),
        },
      ]}
      renderItem={renderCategory}
      emptyState={{
        icon: 'pricetag-outline',
        title: t('expenses.categories.empty.title'),
        message: t('expenses.categories.empty.message'),
      }}
      addAction={{
        label: t('expenses.categories.add'),
        onPress: () => navigation.navigate('ExpenseCategoryForm'),
      }}
    />
  );
}
