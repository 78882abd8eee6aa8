import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { SearchField } from '../../../components/SearchField';
import { NoUnpaidInvoices } from '../components/NoUnpaidInvoices';
import { UnpaidInvoiceRow } from '../components/UnpaidInvoiceRow';
import { useUnpaidInvoices } from '../hooks/useUnpaidInvoices';

export function UnpaidInvoicesScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { list, groups, today } = useUnpaidInvoices(query);
  const renderInvoice = useCallback(
    ({ item }) => <UnpaidInvoiceRow invoice={item} today={today} />,
    [today],
  );
  const sections = Object.entries(groups).map(([key, items]) => ({
    key,
    items,
    title: t(`finance.invoices.section.${key}`),
    tone: key === 'overdue' ? 'danger' : undefined,
  }));

  return (
    <Screen>
      <StackHeader title={t('finance.invoices.title')} />
      <View className="px-4 pb-3">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('finance.invoices.search')}
        />
      </View>
      <GroupedList
        sections={sections}
        renderItem={renderInvoice}
        empty={
          <NoUnpaidInvoices list={list} onClearFilters={query ? () => setQuery('') : undefined} />
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  );
}
