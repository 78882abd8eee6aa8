import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useNow } from '../../../entities/records/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSync } from '../../../session/SessionContext';
import { selectFailedSaves, selectPendingSaves } from '../../../sync/queueSelectors';

const STATUS_TILES = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  unreachable: { icon: 'alert-circle-outline', tone: 'danger' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

function selectStatusName(state) {
  const { isOnline, isSyncing, hasPullFailed } = state.syncStatus;
  if (!isOnline) return 'offline';
  if (isSyncing) return 'syncing';
  if (hasPullFailed) return 'unreachable';
  if (selectPendingSaves(state).length > 0) return 'pending';
  return selectFailedSaves(state).length > 0 ? 'failed' : 'synced';
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const sync = useSync();
  const now = useNow();
  const { formatTime, formatRelativeDateTime } = useFormatters();
  const statusName = useSelector(selectStatusName);
  const lastSyncedAt = useSelector(state => state.syncStatus.lastSyncedAt);
  const count = useSelector(selectPendingSaves).length;

  function describeLastSync() {
    if (!lastSyncedAt) return t('settings.sync.neverSynced');
    return isSameDay(lastSyncedAt, now)
      ? t('settings.sync.syncedAt', { time: formatTime(lastSyncedAt) })
      : t('settings.sync.syncedOn', { dateTime: formatRelativeDateTime(lastSyncedAt) });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...STATUS_TILES[statusName]} />}
        title={t(`settings.sync.status.${statusName}`)}
        subtitle={t('settings.sync.pendingCount', { count })}
        detail={describeLastSync()}
        action={
          statusName !== 'offline' && (
            <IconButton
              icon="refresh"
              label={t('settings.sync.syncNow')}
              isDisabled={statusName === 'syncing'}
              onPress={() => sync.syncNow()}
            />
          )
        }
      />
    </RowGroup>
  );
}
