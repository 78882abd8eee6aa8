import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/HeroCard';
import { Notice } from '../../../components/Notice';
import { PendingBadge } from '../../../components/PendingBadge';
import { Text } from '../../../components/Text';
import {
  DOCUMENT_STATUS_TONES,
  DOCUMENT_TYPE_APPEARANCE,
} from '../../../entities/documents/documentAppearance';
import { PaidBadge } from '../../../entities/invoices/PaidBadge';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

function DocumentHero({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const { counterpartyName, amountGross, currency, dueDate, addresseeId } = document;
  const openCompany = document.counterpartyId
    ? () => navigation.navigate('CompanyDetail', { id: document.counterpartyId })
    : undefined;
  const columns = [
    { label: t('documents.detail.issued'), value: formatDate(document.docDate) },
    { label: t('documents.field.dueDate'), value: dueDate && formatDate(dueDate) },
    { label: t('documents.field.externalNumber'), value: document.externalNumber },
  ];

  if (amountGross !== null) {
    return (
      <HeroCard
        overline={counterpartyName ?? t('documents.field.amountGross')}
        amount={formatMoney(amountGross, currency)}
        columns={columns.filter(column => column.value)}
        onPress={openCompany}
      />
    );
  }
  const ownerName = getUserName(document.ownerId);
  const peopleColumns = [
    { label: t('documents.detail.addedBy'), value: counterpartyName && ownerName },
    { label: t('documents.field.addressee'), value: addresseeId && getUserName(addresseeId) },
    {
      label: t('documents.detail.sharedWith'),
      value: !counterpartyName && document.isSharedWithCompany && t('documents.share.company'),
    },
  ];
  return (
    <HeroCard
      overline={t(counterpartyName ? 'documents.field.counterparty' : 'documents.detail.addedBy')}
      title={counterpartyName ?? ownerName}
      columns={[...columns, ...peopleColumns].filter(column => column.value)}
      onPress={openCompany}
    />
  );
}

export function DocumentSummary({ document, isPending }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { type, status } = document;
  const isNumberPending = status !== 'draft' && document.registerNo === null;

  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t(`documents.type.${type}`)} tone={DOCUMENT_TYPE_APPEARANCE[type].tone} />
          <Badge label={t(`documents.status.${status}`)} tone={DOCUMENT_STATUS_TONES[status]} />
          <PaidBadge document={document} />
          {isPending && <PendingBadge />}
        </View>
        <Text variant="title" role="heading" selectable>
          {document.title}
        </Text>
      </View>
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
      <DocumentHero document={document} />
      {Boolean(document.description) && <Text selectable>{document.description}</Text>}
    </>
  );
}
