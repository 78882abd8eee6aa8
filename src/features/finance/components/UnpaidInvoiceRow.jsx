import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { useFormatters } from '../../../i18n/useFormatters';

export function UnpaidInvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { dueDate } = invoice;
  return (
    <DocumentRow
      document={invoice}
      detail={dueDate && t('finance.invoices.dueOn', { date: formatShortDate(dueDate) })}
    />
  );
}
