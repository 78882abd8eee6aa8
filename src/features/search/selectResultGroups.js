import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { SEARCH_LISTS } from './searchLists';
import { mergeRecords, pickFirstRecords, searchRecords } from '../../entities/records/listRecords';
import { selectIsSuperseded, selectRecords } from '../../sync/overlay';

const GROUP_SIZE = 3;

function buildGroup(state, { entity, compare, getSearchKey }, searchText, uncachedMatches) {
  const uncachedRecords = uncachedMatches
    .filter(match => match.entity === entity && !selectIsSuperseded(state, entity, match.id))
    .map(match => match.record);
  const cachedRecords = searchRecords(selectRecords(state, entity), { searchText, getSearchKey });
  const records = mergeRecords(cachedRecords, uncachedRecords);
  return {
    entity,
    records: pickFirstRecords(records, compare, GROUP_SIZE),
    hasMore: records.length > GROUP_SIZE,
  };
}

/**
 * `(state, searchText, uncachedMatches)`: the first matches of each kind that has any.
 * `uncachedMatches` are the server's matches for `searchText` that could not be cached.
 */
export const selectResultGroups = createSelector(
  [
    state => state.cache,
    state => state.queue,
    state => state.userId,
    (_state, searchText) => searchText,
    (_state, _searchText, uncachedMatches) => uncachedMatches,
  ],
  (cache, queue, userId, searchText, uncachedMatches) => {
    if (searchText === '') return [];
    return Object.values(SEARCH_LISTS)
      .map(list => buildGroup({ cache, queue, userId }, list, searchText, uncachedMatches))
      .filter(group => group.records.length > 0);
  },
  // The default memoizer would keep a result for every text that was typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
