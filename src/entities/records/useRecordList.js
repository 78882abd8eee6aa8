import { toSearchText } from '@parafa/domain/search';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { mergeRecords, searchRecords, sortRecords } from './listRecords';
import { useServerPages } from './useServerPages';
import { useSync } from '../../session/SessionContext';
import { selectRecords } from '../../sync/overlay';

/**
 * How an entity is listed. Define it once, outside any component.
 *
 * @typedef {object} ListDefinition
 * @property {string} entity
 * @property {(first: object, second: object) => number} compare
 * @property {(record: object) => string} [getSearchKey] From `createSearchKeyGetter`.
 * @property {boolean} [isLoadedInFull] For a date range on a grid, which has no end to scroll to.
 */

const NO_PARAMS = {};

/** What a list shows while it has no records: `loading`, `unavailable` or `ready`. */
export function selectCacheStatus(state) {
  if (state.cache.isComplete) return 'ready';
  return state.syncStatus.isOnline && !state.syncStatus.hasPullFailed ? 'loading' : 'unavailable';
}

/**
 * A list from the cache at once, which the server extends while online.
 *
 * @param {ListDefinition} definition
 * @param {object} [options]
 * @param {string} [options.query] The search text.
 * @param {(record: object) => boolean} [options.filter] Must keep its identity between renders.
 * @param {object | null} [options.params] The same filter as query parameters, or null for the cache alone.
 */
export function useRecordList(definition, { query = '', filter, params = NO_PARAMS } = {}) {
  const { entity, compare, getSearchKey } = definition;
  const sync = useSync();
  const searchText = toSearchText(useDeferredValue(query));
  const cachedRecords = useSelector(state => selectRecords(state, entity));
  const cacheStatus = useSelector(selectCacheStatus);
  const pages = useServerPages(
    entity,
    params && { ...params, q: searchText || undefined },
    definition,
  );

  const sortedRecords = useMemo(() => {
    const allRecords = mergeRecords(cachedRecords, pages.uncachedRecords);
    return sortRecords(allRecords, { compare, filter });
  }, [cachedRecords, pages.uncachedRecords, filter, compare]);

  const records = useMemo(
    () => searchRecords(sortedRecords, { searchText, getSearchKey }),
    [sortedRecords, searchText, getSearchKey],
  );

  return {
    records,
    status: cacheStatus,
    isLoadingMore: pages.isLoadingMore || (searchText !== '' && pages.isLoadingFirstPage),
    loadMore: pages.loadMore,
    refresh: sync.syncNow,
  };
}
