import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { ListSkeleton } from '../../components/states/ListSkeleton';
import { OfflineNotice } from '../saves/OfflineNotice';

/**
 * The loading, failed and offline states of a `request` from `useServerPages`: in place of its
 * content while it has no page, and as a notice beside it afterwards.
 */
export function ServerPagesStatus({
  request,
  offlineMessage,
  skeleton = <ListSkeleton rowCount={3} />,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (request.pages.length === 0) {
    if (isOnline) return request.hasFailed ? <ErrorState onRetry={request.reload} /> : skeleton;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('settings.sync.status.offline')}
        message={offlineMessage}
      />
    );
  }
  if (!isOnline || !request.hasFailed) return <OfflineNotice message={offlineMessage} />;
  return (
    <Notice
      tone="danger"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: request.reload }}
    />
  );
}
