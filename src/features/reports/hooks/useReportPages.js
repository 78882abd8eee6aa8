import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../../../entities/records/useIsOnline';
import { useSession } from '../../../session/SessionContext';
import { selectResetCount } from '../../../store/cacheSlice';

const NO_PAGES = [];

/** Appends pages to `loadedPages` until there are `pageCount`, or no more. */
async function fetchPages(api, { path, params }, loadedPages, pageCount) {
  const pages = [...loadedPages];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push((await api.get(path, { params: { ...params, cursor } })).data);
  } while (pages.length < pageCount && pages.at(-1).nextCursor);
  return pages;
}

function getStatus({ pages, hasFailed }, isOnline) {
  if (!isOnline) return 'offline';
  if (hasFailed) return 'failed';
  return pages.length > 0 ? 'ready' : 'loading';
}

/**
 * Reads a report, which is one page, or the pages of rows behind a figure. They are read again on
 * focus and on reconnect, and stay on screen while `status` is `offline` or `failed`.
 */
export function useReportPages(path, params) {
  const { api } = useSession();
  const isOnline = useIsOnline();
  // A cache reset can follow a loss of access, so it discards the pages.
  const requestKey = JSON.stringify({ path, params, resetCount: useSelector(selectResetCount) });
  const [lastState, setState] = useState(null);
  const latestLoadRef = useRef(null);
  const state = lastState?.requestKey === requestKey ? lastState : { pages: NO_PAGES };

  const loadPages = useCallback(
    async (loadedPages, pageCount) => {
      if (!isOnline) return;
      const load = { requestKey, pageCount };
      latestLoadRef.current = load;
      const updateState = fields =>
        setState(current => ({
          ...(current?.requestKey === requestKey ? current : { requestKey, pages: NO_PAGES }),
          ...fields,
        }));

      updateState({ hasFailed: false, isLoadingMore: loadedPages.length > 0 });
      const result = await fetchPages(api, JSON.parse(requestKey), loadedPages, pageCount).then(
        pages => ({ pages }),
        () => ({ hasFailed: true }),
      );
      if (latestLoadRef.current === load) updateState({ ...result, isLoadingMore: false });
    },
    [api, isOnline, requestKey],
  );

  const refresh = useCallback(() => {
    const latestLoad = latestLoadRef.current;
    return loadPages(NO_PAGES, latestLoad?.requestKey === requestKey ? latestLoad.pageCount : 1);
  }, [loadPages, requestKey]);

  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  const { pages, hasFailed, isLoadingMore = false } = state;
  function loadMore() {
    if (pages.at(-1)?.nextCursor && !isLoadingMore && !hasFailed) {
      loadPages(pages, pages.length + 1);
    }
  }

  return { pages, status: getStatus(state, isOnline), isLoadingMore, loadMore, refresh };
}
