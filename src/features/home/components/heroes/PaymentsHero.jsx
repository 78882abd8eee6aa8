import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../../components/HeroCard';
import { useFormatters } from '../../../../i18n/useFormatters';

export function PaymentsHero({ overdueInvoiceCount, claimCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const columns = [
    { label: t('home.hero.overdueInvoices'), count: overdueInvoiceCount },
    { label: t('home.hero.payableClaims'), count: claimCount },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, value: formatNumber(count) }));

  return (
    <HeroCard
      overline={t('home.hero.overline')}
      title={t('home.hero.paymentsTitle')}
      columns={columns}
      onPress={() => navigation.navigate('Finance')}
    />
  );
}
