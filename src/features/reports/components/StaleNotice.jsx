import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';

/** Says that the pages of a `request` from `useReportPages` could not be updated or extended. */
export function StaleNotice({ request }) {
  const { t } = useTranslation();
  if (request.status !== 'failed') return <OfflineNotice message={t('reports.offline.stale')} />;
  return (
    <Notice
      tone="danger"
      message={t('reports.updateFailed')}
      action={{ label: t('common.retry'), onPress: request.refresh }}
    />
  );
}
