import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DueTaskHero } from './DueTaskHero';
import { HeroCard } from '../../../components/HeroCard';
import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import { selectAwaitingProcesses } from '../../../entities/processes/processSelectors';
import { getConfirmedStep } from '../../../entities/processes/processState';
import { useTargetSummary } from '../../../entities/processes/targets/useTargetSummary';
import { useDueLabel } from '../../../entities/processes/useDueLabel';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

const MAX_FULL_NAME_LENGTH = 12;

/** The hero's three columns share one line, so a long name keeps only the initial of its first word. */
function abbreviateName(name) {
  return name.length > MAX_FULL_NAME_LENGTH ? name.replace(/^(\S)\S+ /u, '$1. ') : name;
}

function UrgentStepHero({ process }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const { amountText } = useTargetSummary(process);
  const step = getConfirmedStep(process);
  const dueLabel = useDueLabel(step);
  const requesterName = getUserName(process.requesterId, { isSelfYou: true });
  const columns = [
    { label: t('home.hero.amount'), value: amountText },
    { label: t('home.hero.from'), value: abbreviateName(requesterName) },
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

function ClaimHero({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const getUserName = useUserNames();
  const columns = [
    { label: t('home.hero.amount'), value: formatMoney(claim.totalGross, claim.currency) },
    { label: t('home.hero.from'), value: getUserName(claim.userId, { isSelfYou: true }) },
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

export function UrgentHero() {
  const { t } = useTranslation();
  const process = useSelector(state => selectAwaitingProcesses(state)[0]);
  const claim = useSelector(state => selectAwaitingClaims(state)[0]);

  if (process) return <UrgentStepHero process={process} />;
  if (claim) return <ClaimHero claim={claim} />;
  return (
    <DueTaskHero>
      <HeroCard overline={t('home.hero.calmOverline')} title={t('home.hero.calmTitle')} />
    </DueTaskHero>
  );
}
