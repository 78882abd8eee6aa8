import { MAX_PAGE_SIZE } from '@parafa/domain/limits';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { fetchAllPages } from './fetchAllPages';
import { useIsOnline } from './useIsOnline';
import { useSync } from '../../session/SessionContext';
import { selectResetCount } from '../../store/cacheSlice';
import { selectConfirmedTable, selectIsSuperseded } from '../../sync/overlay';

export const SEARCH_DEBOUNCE_MS = 250;
const NO_RECORDS = [];

/** The cache already holds the most recent records, so this pages on until it finds others. */
async function fetchUnseenPage({ sync, store }, entity, params, startCursor) {
  let cursor = startCursor;
  for (;;) {
    const knownRecords = selectConfirmedTable(store.getState(), entity);
    const page = await sync.fetchPage(entity, { ...params, cursor, limit: MAX_PAGE_SIZE });
    if (page.nextCursor === null || page.items.some(record => !knownRecords[record.id])) {
      return page;
    }
    cursor = page.nextCursor;
  }
}

function appendPage(uncachedRecords, page) {
  return {
    nextCursor: page.nextCursor,
    uncachedRecords: page.isCached ? uncachedRecords : [...uncachedRecords, ...page.items],
  };
}

function useCurrentRecords(entity, uncachedRecords) {
  return useSelector(
    state => uncachedRecords.filter(record => !selectIsSuperseded(state, entity, record.id)),
    shallowEqual,
  );
}

/**
 * Asks the server for the first page of a list while online, and for more on request. The records
 * go to the cache; those that could not are in `uncachedRecords`. Null `params` turn it off.
 * With `isLoadedInFull`, it asks for every page at once.
 */
export function useServerPages(entity, params, { isLoadedInFull = false } = {}) {
  const sync = useSync();
  const store = useStore();
  const isEnabled = useIsOnline() && params !== null;
  const paramsJson = JSON.stringify(params);
  // A reset can follow a loss of access, so the pages from before it are requested again.
  const requestKey = `${useSelector(selectResetCount)}/${paramsJson}`;
  const [lastState, setState] = useState(null);
  const isLoadingMoreRef = useRef(false);
  const state = lastState?.requestKey === requestKey ? lastState : null;
  const uncachedRecords = useCurrentRecords(entity, state?.uncachedRecords ?? NO_RECORDS);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const firstPageParams = JSON.parse(paramsJson);
    let isCurrent = true;

    async function loadFirstPage() {
      const request = isLoadedInFull
        ? fetchAllPages(sync, entity, firstPageParams)
        : sync.fetchPage(entity, firstPageParams);
      const page = await request.catch(() => null);
      const result = page
        ? appendPage(NO_RECORDS, page)
        : { nextCursor: '', uncachedRecords: NO_RECORDS };
      if (isCurrent) setState({ requestKey, ...result });
    }
    const timer = setTimeout(loadFirstPage, firstPageParams.q ? SEARCH_DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [sync, entity, paramsJson, requestKey, isEnabled, isLoadedInFull]);

  const loadMore = useCallback(async () => {
    if (!isEnabled || !state || state.nextCursor === null || isLoadingMoreRef.current) return;
    const replaceState = next =>
      setState(current => (current?.requestKey === requestKey ? next : current));

    isLoadingMoreRef.current = true;
    replaceState({ ...state, isLoadingMore: true });
    const page = await fetchUnseenPage(
      { sync, store },
      entity,
      JSON.parse(paramsJson),
      state.nextCursor,
    ).catch(() => null);
    isLoadingMoreRef.current = false;
    replaceState(page ? { requestKey, ...appendPage(state.uncachedRecords, page) } : state);
  }, [sync, store, entity, paramsJson, requestKey, isEnabled, state]);

  return {
    uncachedRecords,
    isLoadingFirstPage: isEnabled && state === null,
    isLoadingMore: state?.isLoadingMore ?? false,
    loadMore,
  };
}
