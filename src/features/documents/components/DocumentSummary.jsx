import { isPaymentOverdue } from '@parafa/domain/invoicePayments';
import { useTranslation } from 'react-i18next';

import { DocumentHero } from './DocumentHero';
import { RejectionNotice } from './RejectionNotice';
import { Badge } from '../../../components/Badge';
import { DetailHeading } from '../../../components/layout/DetailHeading';
import { Notice } from '../../../components/Notice';
import { PendingBadge } from '../../../components/PendingBadge';
import { TextCard } from '../../../components/TextCard';
import { DOCUMENT_TYPE_APPEARANCE } from '../../../entities/documents/documentAppearance';
import { DocumentStatusBadge } from '../../../entities/documents/DocumentStatusBadge';
import { PaidBadge } from '../../../entities/invoices/PaidBadge';
import { useIsTargetPending } from '../../../entities/processes/useIsTargetPending';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useToday } from '../../../entities/records/useToday';

export function DocumentSummary({ document, processes }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { type, status } = document;
  const isPending = useIsTargetPending(document);
  const isNumberPending = status !== 'draft' && document.registerNo === null;

  return (
    <>
      <DetailHeading title={document.title}>
        <Badge label={t(`documents.type.${type}`)} tone={DOCUMENT_TYPE_APPEARANCE[type].tone} />
        <DocumentStatusBadge document={document} />
        <PaidBadge document={document} />
        {isPaymentOverdue(document, today) && (
          <Badge label={t('documents.detail.paymentOverdue')} tone="overdue" />
        )}
        {isPending && <PendingBadge />}
      </DetailHeading>
      {isNumberPending && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('documents.detail.pendingNumberHint')}
        />
      )}
      {Boolean(document.duplicateOfRegisterNo) && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t('invoices.duplicate.noticeTitle', {
            registerNo: document.duplicateOfRegisterNo,
          })}
          message={t('invoices.duplicate.notice')}
        />
      )}
      {status === 'rejected' && <RejectionNotice processes={processes} />}
      <DocumentHero document={document} />
      <TextCard title={t('documents.field.description')} text={document.description} />
    </>
  );
}
