import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { ErrorState } from '../../../components/states/ErrorState';

/** Stands in for a `request` from `useReportPages` that has no page yet. */
export function ReportPlaceholder({ request, skeleton }) {
  const { t } = useTranslation();
  if (request.status === 'failed') return <ErrorState onRetry={request.refresh} />;
  if (request.status !== 'offline') return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('reports.offline.title')}
      message={t('reports.offline.message')}
    />
  );
}
