import { useTranslation } from 'react-i18next';

import { ServerPagesStatus } from '../../../entities/records/ServerPagesStatus';

/** `request` comes from `useServerPages`. */
export function ReportStatus({ request, skeleton }) {
  const { t } = useTranslation();
  const offlineKey = request.pages.length > 0 ? 'reports.offline.stale' : 'reports.offline.message';
  return <ServerPagesStatus request={request} skeleton={skeleton} offlineMessage={t(offlineKey)} />;
}
