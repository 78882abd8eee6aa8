import { toSearchText } from '@parafa/domain/search';
import { useDeferredValue, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { fetchFullRecordPage, fetchRecordPage } from './fetchRecordPage';
import { mergeRecords, searchRecords, sortRecords } from './listRecords';
import { selectCacheStatus } from './selectCacheStatus';
import { useServerPages } from './useServerPages';
import { useSync } from '../../session/SessionContext';
import { selectIsSuperseded, selectRecords } from '../../sync/overlay';

/**
 * How an entity is listed. Define it once, outside any component.
 *
 * @typedef {object} ListDefinition
 * @property {string} entity
 * @property {(first: object, second: object) => number} compare
 * @property {(record: object) => string} [getSearchKey] From `createSearchKeyGetter`.
 * @property {boolean} [isLoadedInFull] For a date range on a grid, which has no end to scroll to.
 */

export const SEARCH_DEBOUNCE_MS = 250;
const NO_PARAMS = {};

function useUncachedRecords(entity, pages) {
  const records = useMemo(() => pages.flatMap(page => (page.isCached ? [] : page.items)), [pages]);
  return useSelector(
    state => records.filter(record => !selectIsSuperseded(state, entity, record.id)),
    shallowEqual,
  );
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
  const { entity, compare, getSearchKey, isLoadedInFull } = definition;
  const sync = useSync();
  const searchText = toSearchText(useDeferredValue(query));
  const cachedRecords = useSelector(state => selectRecords(state, entity));
  const cacheStatus = useSelector(selectCacheStatus);
  const request = useServerPages(entity, {
    params: { ...params, q: searchText || undefined },
    isEnabled: params !== null,
    debounceMs: searchText ? SEARCH_DEBOUNCE_MS : 0,
    // The records of later pages stay in the cache, which a pull keeps current.
    maxReloadPageCount: 1,
    fetchPage: isLoadedInFull ? fetchFullRecordPage : fetchRecordPage,
  });
  const uncachedRecords = useUncachedRecords(entity, request.pages);

  const sortedRecords = useMemo(() => {
    const allRecords = mergeRecords(cachedRecords, uncachedRecords);
    return sortRecords(allRecords, { compare, filter });
  }, [cachedRecords, uncachedRecords, filter, compare]);

  const records = useMemo(
    () => searchRecords(sortedRecords, { searchText, getSearchKey }),
    [sortedRecords, searchText, getSearchKey],
  );

  return {
    records,
    status: cacheStatus,
    isLoadingMore: request.isLoadingMore || (searchText !== '' && request.isLoadingFirstPage),
    loadMore: request.loadMore,
    refresh: sync.syncNow,
  };
}
