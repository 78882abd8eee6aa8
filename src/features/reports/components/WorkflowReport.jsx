import { useTranslation } from 'react-i18next';

import { TemplateFigures } from './TemplateFigures';
import { HeroCard } from '../../../components/HeroCard';
import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useReportFormatters } from '../hooks/useReportFormatters';

function OverdueRow({ overdue, onPress }) {
  const { t } = useTranslation();
  const { formatDuration } = useReportFormatters();
  if (overdue.count === 0) {
    return (
      <ListRow
        leading={<IconTile icon="checkmark-done-outline" tone="success" />}
        title={t('reports.workflow.noneOverdue')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="alarm-outline" tone="overdue" />}
      title={t('reports.workflow.overdueStepCount', { count: overdue.count })}
      subtitle={t('reports.workflow.averageDelay', {
        duration: formatDuration(overdue.averageSeconds),
      })}
      hasChevron
      onPress={onPress}
    />
  );
}

export function WorkflowReport({ report: { finished, overdue, templates }, onOpenRows }) {
  const { t } = useTranslation();
  const { formatDuration } = useReportFormatters();
  const openRows = state => onOpenRows(t(`reports.workflow.state.${state}`), { state });

  return (
    <>
      {finished.count > 0 && (
        <HeroCard
          overline={joinParts([
            t('reports.workflow.average.finished'),
            t('reports.workflow.stepCount', { count: finished.count }),
          ])}
          amount={formatDuration(finished.averageSeconds)}
          onPress={() => openRows('finished')}
        />
      )}
      <RowGroup>
        <OverdueRow overdue={overdue} onPress={() => openRows('overdue')} />
      </RowGroup>
      {templates.map(template => (
        <TemplateFigures key={template.id} template={template} onOpenRows={onOpenRows} />
      ))}
    </>
  );
}
