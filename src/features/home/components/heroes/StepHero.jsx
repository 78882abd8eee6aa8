import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { abbreviateName } from './abbreviateName';
import { HeroCard } from '../../../../components/HeroCard';
import { getConfirmedStep } from '../../../../entities/processes/processState';
import { useTargetSummary } from '../../../../entities/processes/targets/useTargetSummary';
import { useDueLabel } from '../../../../entities/processes/useDueLabel';
import { useCurrentUser } from '../../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../../entities/users/useUserNames';

export function StepHero({ process }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const { amountText } = useTargetSummary(process);
  const step = getConfirmedStep(process);
  const dueLabel = useDueLabel(step);
  const isOwnRequest = useCurrentUser().id === process.requesterId;
  const columns = [
    { label: t('home.hero.amount'), value: amountText },
    {
      label: t('home.hero.from'),
      value: !isOwnRequest && abbreviateName(getUserName(process.requesterId)),
    },
    { label: t('home.hero.due'), value: dueLabel },
  ];

  return (
    <HeroCard
      overline={t('home.hero.overline')}
      title={`${step.name}: ${process.title}`}
      columns={columns.filter(column => column.value)}
      onPress={() => navigation.navigate('ProcessDetail', { id: process.id })}
    />
  );
}
