import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { selectPendingSaves } from '../../sync/queueSelectors';
import { useIsOnline } from '../records/useIsOnline';
import { OfflineNotice } from '../saves/OfflineNotice';

/** Shows the one most important message about an export from `useExportForm`. */
export function ExportStatus({ isDownloading, notice }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasUnsentChanges = useSelector(selectPendingSaves).length > 0;

  if (!isOnline) return <OfflineNotice message={t('exports.offline')} />;
  if (isDownloading) {
    return <Notice tone="info" icon="cloud-download-outline" message={t('exports.preparing')} />;
  }
  if (notice) return <Notice {...notice} />;
  return hasUnsentChanges && <Notice tone="warning" message={t('exports.unsent')} />;
}
