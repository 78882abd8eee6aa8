import { RECENT_WORK_DAY_COUNT } from '@parafa/domain/teamActivity';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';

/** The totals of `members`. */
export function WorkloadHero({ members, overline }) {
  const { t } = useTranslation();
  const sumCounts = getCount => members.reduce((sum, member) => sum + getCount(member), 0);
  const overdueCount = sumCounts(member => member.overdueCount);
  const counts = {
    steps: sumCounts(member => member.openProcesses.length),
    tasks: sumCounts(member => member.openTasks.length),
    finished: sumCounts(member => member.recentWork.length),
  };

  return (
    <>
      <HeroCard
        overline={overline}
        title={
          overdueCount > 0 ? t('team.overdueCount', { count: overdueCount }) : t('team.onTime')
        }
        columns={Object.entries(counts).map(([key, count]) => ({
          label: t(`team.column.${key}`),
          value: String(count),
        }))}
      />
      <Text variant="small" color="muted">
        {t('team.footnote', { dayCount: RECENT_WORK_DAY_COUNT })}
      </Text>
    </>
  );
}
