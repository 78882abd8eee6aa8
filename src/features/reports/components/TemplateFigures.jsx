import { useTranslation } from 'react-i18next';

import { BarRow } from './BarRow';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useReportFormatters } from '../hooks/useReportFormatters';

/** The average time of each of the template's steps, then those that are overdue. */
export function TemplateFigures({ template, onOpenRows }) {
  const { t } = useTranslation();
  const { formatDuration } = useReportFormatters();
  const finishedSteps = template.steps.filter(step => step.finished.count > 0);
  const overdueSteps = template.steps.filter(step => step.overdue.count > 0);
  const maxSeconds = Math.max(...finishedSteps.map(step => step.finished.averageSeconds));
  const openRows = (stepName, state) =>
    onOpenRows(stepName, { state, templateId: template.id, stepName });

  return (
    <>
      <SectionHeading title={template.name} />
      <RowGroup>
        {finishedSteps.map(({ name, finished }) => (
          <BarRow
            key={`finished/${name}`}
            label={name}
            value={formatDuration(finished.averageSeconds)}
            detail={t('reports.workflow.finishedCount', { count: finished.count })}
            fraction={maxSeconds && finished.averageSeconds / maxSeconds}
            color="info"
            onPress={() => openRows(name, 'finished')}
          />
        ))}
        {overdueSteps.map(({ name, overdue }) => (
          <ListRow
            key={`overdue/${name}`}
            leading={<IconTile icon="alarm-outline" tone="danger" />}
            title={name}
            detail={t('reports.workflow.averageDelay', {
              duration: formatDuration(overdue.averageSeconds),
            })}
            badge={
              <Badge
                label={t('reports.workflow.overdueCount', { count: overdue.count })}
                tone="overdue"
              />
            }
            hasChevron
            onPress={() => openRows(name, 'overdue')}
          />
        ))}
      </RowGroup>
    </>
  );
}
