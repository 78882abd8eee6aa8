import { createSearchMatcher } from '@parafa/domain/search';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareStrings } from './recordKeys';

export function mergeRecords(cachedRecords, uncachedRecords) {
  if (uncachedRecords.length === 0) return cachedRecords;
  return [
    ...new Map([...uncachedRecords, ...cachedRecords].map(record => [record.id, record])).values(),
  ];
}

/** Looks each key up once, where a comparator would look two up in every comparison. */
function sortByKey(records, getSortKey) {
  return records
    .map(record => ({ record, key: getSortKey(record) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(entry => entry.record);
}

export function sortRecords(records, { compare, filter }) {
  const listedRecords = filter ? records.filter(filter) : [...records];
  return compare.getSortKey
    ? sortByKey(listedRecords, compare.getSortKey)
    : listedRecords.sort(compare);
}

/** The first `count` records in the order of `compare`, without sorting the others. */
export function pickFirstRecords(records, compare, count) {
  const firstRecords = [];
  for (const record of records) {
    if (firstRecords.length === count && compare(record, firstRecords[count - 1]) >= 0) continue;
    firstRecords.push(record);
    firstRecords.sort(compare).splice(count);
  }
  return firstRecords;
}

/** Each keystroke searches the same list, so its keys are looked up once. */
const listSearchKeys = weakMapMemoize((records, getSearchKey) => records.map(getSearchKey));

export function searchRecords(records, { searchText, getSearchKey }) {
  if (searchText === '') return records;
  const isMatch = createSearchMatcher(searchText);
  const searchKeys = listSearchKeys(records, getSearchKey);
  return records.filter((_record, index) => isMatch(searchKeys[index]));
}
