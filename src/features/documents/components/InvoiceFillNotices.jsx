import { useTranslation } from 'react-i18next';

import { NewCounterpartyOffer } from './NewCounterpartyOffer';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../entities/records/useIsOnline';

const FIELD_LABELS = { counterpartyId: 'counterparty' };

/** `invoiceFill` is the result of `useInvoiceFill`. */
export function InvoiceFillNotices({ invoiceFill }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { fill, applyConflictingValues, selectCreatedCounterparty } = invoiceFill;

  if (!fill) return null;
  if (fill.isReading) {
    return <Notice icon="hourglass-outline" message={t('invoices.fill.reading')} />;
  }
  if (fill.problem) {
    const cause = t(`invoices.problem.${fill.problem.code}`, { field: fill.problem.field });
    return (
      <Notice
        tone="warning"
        title={t('invoices.fill.failedTitle', { fileName: fill.file.fileName })}
        message={t('invoices.fill.failed', { cause })}
      />
    );
  }

  const keptLabels = Object.keys(fill.conflictingValues).map(field =>
    t(`documents.field.${FIELD_LABELS[field] ?? field}`),
  );
  return (
    <>
      <Notice
        tone="success"
        title={t('invoices.fill.filledTitle')}
        message={t(isOnline ? 'invoices.fill.filled' : 'invoices.fill.filledOffline')}
      />
      {keptLabels.length > 0 && (
        <Notice
          tone="warning"
          title={t('invoices.fill.keptTitle')}
          message={t('invoices.fill.kept', { fields: keptLabels.join(', ') })}
          action={{ label: t('invoices.fill.replace'), onPress: applyConflictingValues }}
        />
      )}
      <NewCounterpartyOffer
        counterparty={fill.counterparty}
        isCounterpartyKnown={fill.isCounterpartyKnown}
        onCreated={selectCreatedCounterparty}
      />
    </>
  );
}
