import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from './useIsOnline';
import { useSync } from '../../session/SessionContext';
import { selectResetCount } from '../../store/cacheSlice';
import {
  selectHasPendingChange,
  selectHasPendingDelete,
  selectIsSuperseded,
  selectRecord,
} from '../../sync/overlay';

/** The record from the cache alone, with its queued changes. For rows, which must send no request. */
export function useCachedRecord(entity, id) {
  return useSelector(state => (id ? selectRecord(state, entity, id) : undefined));
}

async function loadRecord(sync, entity, id) {
  try {
    const { record, isCached } = await sync.fetchRecord(entity, id);
    return { isGone: record === null, uncachedRecord: isCached ? null : record };
  } catch {
    return { hasFailed: true };
  }
}

function getMissingStatus({ response, isOnline, isDeleted }) {
  if (isDeleted || response?.isGone) return 'gone';
  return !isOnline || response?.hasFailed ? 'unavailable' : 'loading';
}

/**
 * The record from the cache at once. Online, it also asks the server, and again if the record
 * leaves the cache or gets a tombstone. Without an `id` it does nothing.
 *
 * @returns {{ record?: object, status: 'ready' | 'loading' | 'gone' | 'unavailable', refresh: () => Promise<void> }}
 */
export function useRecord(entity, id) {
  const sync = useSync();
  const isOnline = useIsOnline();
  const cachedRecord = useCachedRecord(entity, id);
  const isPending = useSelector(state => selectHasPendingChange(state, entity, id));
  const isDeleted = useSelector(state => selectHasPendingDelete(state, entity, id));
  const isSuperseded = useSelector(state => selectIsSuperseded(state, entity, id));
  const resetCount = useSelector(selectResetCount);
  const [lastResponse, setLastResponse] = useState(null);

  const isInCache = cachedRecord !== undefined;
  const requestKey = `${entity}/${id}/${isInCache}/${isSuperseded}/${resetCount}`;
  // After a restart, a queued change to an uncached record needs the record again.
  const canRequest = Boolean(id) && isOnline && !isDeleted && !(isPending && isInCache);

  const requestRecord = useCallback(async () => {
    if (canRequest) setLastResponse({ ...(await loadRecord(sync, entity, id)), requestKey });
  }, [sync, entity, id, canRequest, requestKey]);

  useEffect(() => {
    if (!canRequest) return undefined;
    let isCurrent = true;
    loadRecord(sync, entity, id).then(
      result => isCurrent && setLastResponse({ ...result, requestKey }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sync, entity, id, canRequest, requestKey]);

  const refresh = useCallback(async () => {
    await sync.syncNow();
    await requestRecord();
  }, [sync, requestRecord]);

  const response = lastResponse?.requestKey === requestKey ? lastResponse : null;
  const record = cachedRecord ?? (isPending ? undefined : (response?.uncachedRecord ?? undefined));
  return {
    record,
    status: record ? 'ready' : getMissingStatus({ response, isOnline, isDeleted }),
    refresh,
  };
}
