import { createSearchMatcher } from '@parafa/domain/search';

export function mergeRecords(cachedRecords, uncachedRecords) {
  if (uncachedRecords.length === 0) return cachedRecords;
  return [
    ...new Map([...uncachedRecords, ...cachedRecords].map(record => [record.id, record])).values(),
  ];
}

export function sortRecords(records, { compare, filter }) {
  return (filter ? records.filter(filter) : [...records]).sort(compare);
}

export function searchRecords(records, { searchText, getSearchKey }) {
  if (searchText === '') return records;
  const isMatch = createSearchMatcher(searchText);
  return records.filter(record => isMatch(getSearchKey(record)));
}
