import { createSearchMatcher } from '@parafa/domain/search';

export function sortRecords(records, { compare, filter }) {
  return (filter ? records.filter(filter) : [...records]).sort(compare);
}

export function searchRecords(records, { searchText, getSearchKey }) {
  if (searchText === '') return records;
  const isMatch = createSearchMatcher(searchText);
  return records.filter(record => isMatch(getSearchKey(record)));
}
