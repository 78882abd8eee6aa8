import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';

export function NoUnpaidInvoices({ list, onClearFilters }) {
  const { t } = useTranslation();
  return (
    <ListPlaceholder list={list} onClearFilters={onClearFilters}>
      <EmptyState
        icon="receipt-outline"
        tone="success"
        title={t('finance.invoices.empty.title')}
        message={t('finance.invoices.empty.message')}
      />
    </ListPlaceholder>
  );
}
