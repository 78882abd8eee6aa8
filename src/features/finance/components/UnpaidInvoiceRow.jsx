import { isPaymentOverdue } from '@parafa/domain/invoicePayments';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { DocumentRow } from '../../../entities/documents/DocumentRow';
import { useFormatters } from '../../../i18n/useFormatters';

function DueDate({ invoice, today }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  if (!isPaymentOverdue(invoice, today)) {
    return t('finance.invoices.dueOn', { date: formatRelativeDate(invoice.dueDate) });
  }
  const count = differenceInCalendarDays(parseISO(today), parseISO(invoice.dueDate));
  return (
    <Text variant="smallStrong" color="danger">
      {t('workflow.daysLate', { count })}
    </Text>
  );
}

export function UnpaidInvoiceRow({ invoice, today }) {
  const detail = invoice.dueDate && <DueDate invoice={invoice} today={today} />;
  return <DocumentRow document={invoice} detail={detail} />;
}
