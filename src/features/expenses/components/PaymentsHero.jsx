import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { useFormatters } from '../../../i18n/useFormatters';
import { sumReimbursements } from '../claimGroups';

export function PaymentsHero({ claims, claimantCount }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <>
      <HeroCard
        overline={t('expenses.payments.overline')}
        amount={formatMoney(sumReimbursements(claims), claims[0].currency)}
        columns={[
          { label: t('expenses.payments.claims'), value: formatNumber(claims.length) },
          { label: t('expenses.payments.people'), value: formatNumber(claimantCount) },
        ]}
      />
      <OfflineNotice message={t('expenses.payments.offline')} />
    </>
  );
}
