import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceRow } from './InvoiceRow';
import { GroupedList } from '../../../components/list/GroupedList';
import { useFormatters } from '../../../i18n/useFormatters';
import { buildInvoiceSections } from '../buildInvoiceSections';

const renderRow = ({ item }) => <InvoiceRow row={item} />;

/** A virtualised list, because an invoice can have thousands of lines. */
export function InvoiceView({ invoice }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sections = useMemo(
    () => buildInvoiceSections(invoice, { t, ...formatters }),
    [invoice, t, formatters],
  );
  return (
    <GroupedList
      header={<InvoiceHeader invoice={invoice} />}
      sections={sections}
      renderItem={renderRow}
    />
  );
}
