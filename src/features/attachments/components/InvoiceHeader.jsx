import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/HeroCard';
import { DetailHeading } from '../../../components/layout/DetailHeading';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';

export function InvoiceHeader({ invoice }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { kind, correctedNumbers, correctionReason } = invoice;
  const columns = [
    { label: t('documents.detail.issued'), date: invoice.docDate },
    { label: t('invoices.view.saleDate'), date: invoice.saleDate },
    { label: t('documents.detail.payBy'), date: invoice.dueDate },
  ]
    .filter(column => column.date)
    .map(({ label, date }) => ({ label, value: formatDate(date) }));

  return (
    <>
      <DetailHeading title={invoice.externalNumber}>
        <Badge label={t(`invoices.kind.${kind}`)} tone="accent" />
        {invoice.isPaid && <Badge label={t('invoices.view.paid')} tone="success" />}
        {invoice.isSplitPayment && <Badge label={t('invoices.view.splitPayment')} tone="warning" />}
      </DetailHeading>
      <HeroCard
        overline={invoice.sellerName}
        amount={formatMoney(invoice.amountGross, invoice.currency)}
        columns={columns}
      />
      {correctedNumbers.length > 0 && (
        <Notice
          icon="return-up-back-outline"
          title={t('invoices.view.corrects', { numbers: correctedNumbers.join(', ') })}
          message={correctionReason ?? t('invoices.view.noReason')}
        />
      )}
    </>
  );
}
