import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { DOCUMENT_LIST } from '../../../entities/documents/documentList';
import {
  selectAwaitingTargetIds,
  selectRunningProcessByTargetId,
} from '../../../entities/processes/processSelectors';
import { useRecordList } from '../../../entities/records/useRecordList';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { createDocumentFilter, EMPTY_FILTERS, toListParams } from '../documentFilters';

/** Calls `onRequest` during render each time another screen passes `{ filter: 'awaitingMe' }`. */
function useAwaitingMeRequest(onRequest) {
  const navigation = useNavigation();
  const isRequested = useRoute().params?.filter === 'awaitingMe';
  const [wasRequested, setWasRequested] = useState(false);

  if (isRequested !== wasRequested) {
    setWasRequested(isRequested);
    if (isRequested) onRequest();
  }

  // A tab keeps its params, so the next request would otherwise look like no change.
  useEffect(() => {
    if (isRequested) navigation.setParams({ filter: undefined });
  }, [isRequested, navigation]);
}

/** The search text, the filters, and the list that they select. */
export function useDocumentSearch() {
  const userId = useCurrentUser().id;
  const awaitingIds = useSelector(selectAwaitingTargetIds);
  const runningProcesses = useSelector(selectRunningProcessByTargetId);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const isSearching = query.trim() !== '';

  function resetSearch(initialFilters) {
    setQuery('');
    setFilters({ ...EMPTY_FILTERS, ...initialFilters });
  }
  useAwaitingMeRequest(() => resetSearch({ isAwaitingMe: true }));

  const filter = useMemo(
    () => createDocumentFilter(filters, { userId, isSearching, awaitingIds, runningProcesses }),
    [filters, userId, isSearching, awaitingIds, runningProcesses],
  );
  const params = toListParams(filters, { userId, isSearching });
  const list = useRecordList(DOCUMENT_LIST, { query, filter, params });

  return { list, query, setQuery, isSearching, filters, setFilters, resetSearch };
}
