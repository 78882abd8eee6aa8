import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

/** The metadata that the hero card has no room for. */
export function DocumentDetails({ document }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getUserName = useUserNames();
  const { addresseeId, registerNo, registeredAt, paidAt, paidBy } = document;
  const sharedWith = document.isSharedWithCompany
    ? t('documents.share.company')
    : document.sharedWithUserIds.map(id => getUserName(id)).join(', ');

  const peopleRows = [
    { label: t('documents.detail.addedBy'), value: getUserName(document.ownerId) },
    { label: t('documents.field.addressee'), value: addresseeId && getUserName(addresseeId) },
  ];
  const rows = [
    ...(document.amountGross === null ? [] : peopleRows),
    {
      label: t('documents.detail.registeredAt'),
      value: registerNo && formatDateTime(registeredAt),
    },
    {
      label: t('finance.paidAt'),
      value: paidAt && joinParts([formatDateTime(paidAt), getUserName(paidBy)]),
    },
    { label: t('documents.detail.sharedWith'), value: sharedWith },
  ].filter(row => row.value);

  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('documents.detail.details')} />
      <RowGroup>
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </>
  );
}
