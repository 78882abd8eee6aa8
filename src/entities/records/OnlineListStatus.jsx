import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/states/ListSkeleton';
import { OfflineNotice } from '../saves/OfflineNotice';

/** The loading, failed and offline states of a list from `useOnlineList`. */
export function OnlineListStatus({ list, offlineMessage }) {
  const { t } = useTranslation();

  if (list.isLoading && !list.items) return <ListSkeleton rowCount={3} />;
  if (!list.hasFailed) return <OfflineNotice message={offlineMessage} />;
  return (
    <Notice
      tone="danger"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: list.reload }}
    />
  );
}
