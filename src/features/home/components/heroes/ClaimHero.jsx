import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { abbreviateName } from './abbreviateName';
import { HeroCard } from '../../../../components/HeroCard';
import { useUserNames } from '../../../../entities/users/useUserNames';
import { useFormatters } from '../../../../i18n/useFormatters';

export function ClaimHero({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const getUserName = useUserNames();
  const columns = [
    { label: t('home.hero.amount'), value: formatMoney(claim.totalGross, claim.currency) },
    {
      label: t('home.hero.from'),
      value: abbreviateName(getUserName(claim.userId, { isSelfYou: true })),
    },
    {
      label: t('expenses.status.submitted'),
      value: formatRelativeDate(claim.submittedAt, { isSentenceStart: true }),
    },
  ];

  return (
    <HeroCard
      overline={t('home.hero.overline')}
      title={t('home.hero.claimTitle', { title: claim.title })}
      columns={columns}
      onPress={() => navigation.navigate('ClaimDetail', { id: claim.id })}
    />
  );
}
