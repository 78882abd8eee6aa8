import { parseSearchQuery, toSearchText } from '@parafa/domain/search';
import { useDeferredValue, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../../../entities/records/useIsOnline';
import { SEARCH_DEBOUNCE_MS } from '../../../entities/records/useRecordList';
import { useSync } from '../../../session/SessionContext';
import { selectResetCount } from '../../../store/cacheSlice';
import { selectResultGroups } from '../selectResultGroups';

const NO_MATCHES = [];

async function loadMatches(sync, searchText) {
  try {
    const { matches, isCached } = await sync.fetchSearchMatches(searchText);
    return { uncachedMatches: isCached ? NO_MATCHES : matches };
  } catch {
    return { hasFailed: true };
  }
}

/** Matches from the cache at once, which the server's join while online. */
export function useSearch(query) {
  const sync = useSync();
  const searchText = toSearchText(useDeferredValue(query));
  const canRequest = useIsOnline() && parseSearchQuery(searchText).length > 0;
  const [retryCount, setRetryCount] = useState(0);
  const [lastResponse, setLastResponse] = useState(null);
  // A reset can follow a loss of access, so a response from before it is requested again.
  const requestKey = `${useSelector(selectResetCount)}/${retryCount}/${canRequest}/${searchText}`;

  useEffect(() => {
    if (!canRequest) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await loadMatches(sync, searchText);
      if (isCurrent) setLastResponse({ ...result, requestKey });
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [sync, searchText, canRequest, requestKey]);

  const response = lastResponse?.requestKey === requestKey ? lastResponse : null;
  const uncachedMatches = response?.uncachedMatches ?? NO_MATCHES;
  return {
    searchText,
    groups: useSelector(state => selectResultGroups(state, searchText, uncachedMatches)),
    isLoading: canRequest && response === null,
    hasFailed: Boolean(response?.hasFailed),
    retry: () => setRetryCount(retryCount + 1),
  };
}
