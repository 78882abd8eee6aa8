import { selectAttentionCount, selectPendingSaves } from '../../sync/queueSelectors';

const SYNC_BADGES = {
  attention: { labelKey: 'more.sync.attention', tone: 'danger', icon: 'alert-circle' },
  offline: { labelKey: 'more.sync.offline', tone: 'warning', icon: 'cloud-offline-outline' },
  pending: { labelKey: 'common.pending', tone: 'warning', icon: 'cloud-upload-outline' },
  unreachable: {
    labelKey: 'more.sync.unreachable',
    tone: 'warning',
    icon: 'cloud-offline-outline',
  },
  syncing: { labelKey: 'more.sync.syncing', tone: 'info', icon: 'sync' },
  synced: { labelKey: 'more.sync.synced', tone: 'success', icon: 'checkmark-circle' },
};

/** The most important fact about sync. A routine pull is left out, as the badge would flicker. */
export function selectSyncBadge(state) {
  const { isOnline, hasPullFailed, lastSyncedAt } = state.syncStatus;
  if (selectAttentionCount(state) > 0) return SYNC_BADGES.attention;
  if (!isOnline) return SYNC_BADGES.offline;
  if (selectPendingSaves(state).length > 0) return SYNC_BADGES.pending;
  if (hasPullFailed) return SYNC_BADGES.unreachable;
  return lastSyncedAt ? SYNC_BADGES.synced : SYNC_BADGES.syncing;
}
