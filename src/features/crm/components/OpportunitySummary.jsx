import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { DetailHeading } from '../../../components/layout/DetailHeading';
import { OpportunityBadges } from '../../../entities/opportunities/OpportunityBadges';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

export function OpportunitySummary({ opportunity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const { title, companyId, companyName, value, currency, expectedClose, ownerId } = opportunity;
  const columns = [
    { label: t('crm.field.owner'), value: getUserName(ownerId) },
    { label: t('crm.opportunity.closeDate'), value: expectedClose && formatDate(expectedClose) },
  ];

  return (
    <>
      <DetailHeading title={title}>
        <OpportunityBadges opportunity={opportunity} />
      </DetailHeading>
      <HeroCard
        overline={companyName}
        amount={formatMoney(value, currency)}
        columns={columns.filter(column => column.value)}
        onPress={() => navigation.navigate('CompanyDetail', { id: companyId })}
      />
    </>
  );
}
