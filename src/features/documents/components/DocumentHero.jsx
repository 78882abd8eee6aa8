import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

export function DocumentHero({ document }) {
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
    { label: t('documents.detail.payBy'), value: dueDate && formatDate(dueDate) },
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
