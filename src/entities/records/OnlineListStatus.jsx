import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { ListSkeleton } from '../../components/states/ListSkeleton';
import { OfflineNotice } from '../saves/OfflineNotice';

/** The loading, failed and offline states of a list from `useOnlineList`. */
export function OnlineListStatus({ list, offlineMessage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline && !list.items) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('settings.sync.status.offline')}
        message={offlineMessage}
      />
    );
  }
  if (list.isLoading && !list.items) return <ListSkeleton rowCount={3} />;
  if (!list.hasFailed) return <OfflineNotice message={offlineMessage} />;
  if (!list.items) return <ErrorState onRetry={list.reload} />;
  return (
    <Notice
      tone="danger"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: list.reload }}
    />
  );
}
