import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from './useIsOnline';
import { useSession } from '../../session/SessionContext';
import { selectResetCount } from '../../store/cacheSlice';

const NO_PAGES = [];
const INITIAL_STATE = { pages: NO_PAGES, isLoadingMore: false, hasFailed: false };

async function fetchApiPage({ api }, path, params) {
  return (await api.get(path, { params })).data;
}

/** Appends pages to `loadedPages` until there are `pageCount`, or no more. */
async function appendPages(loadedPages, pageCount, fetchPageAt) {
  const pages = [...loadedPages];
  do {
    pages.push(await fetchPageAt(pages.at(-1)?.nextCursor));
  } while (pages.length < pageCount && pages.at(-1).nextCursor);
  return pages;
}

/** The state of the pages that `requestKey` names. Only the latest load writes to it. */
function usePageLoader(requestKey, fetchPage) {
  const session = useSession();
  const [lastState, setState] = useState(INITIAL_STATE);
  const latestLoadRef = useRef(null);

  const loadPages = useCallback(
    async (loadedPages, pageCount) => {
      const { resource, params } = JSON.parse(requestKey);
      const load = { requestKey, pageCount, isSettled: false };
      latestLoadRef.current = load;
      const updateState = fields =>
        setState(current => ({
          ...(current.requestKey === requestKey ? current : INITIAL_STATE),
          ...fields,
          requestKey,
        }));

      updateState({ hasFailed: false, isLoadingMore: loadedPages.length > 0 });
      const result = await appendPages(loadedPages, pageCount, cursor =>
        fetchPage(session, resource, { ...params, cursor }),
      ).then(
        pages => ({ pages }),
        () => ({ hasFailed: true }),
      );
      load.isSettled = true;
      if (latestLoadRef.current === load) updateState({ ...result, isLoadingMore: false });
    },
    [session, fetchPage, requestKey],
  );

  const getLatestLoad = useCallback(
    () => (latestLoadRef.current?.requestKey === requestKey ? latestLoadRef.current : null),
    [requestKey],
  );

  const state = lastState.requestKey === requestKey ? lastState : INITIAL_STATE;
  return { state, loadPages, getLatestLoad };
}

/**
 * The server's pages of `resource`: the first while online, and more on request. A reconnect and
 * `reload` request them again from the first, and they stay on screen offline or after a failure.
 *
 * @param {string} resource An API path, or what `fetchPage` takes instead.
 * @param {object} [options]
 * @param {object} [options.params] Query parameters. Other values discard the pages.
 * @param {boolean} [options.isEnabled] While false, nothing is requested. Turning it on reloads.
 * @param {unknown} [options.revision] A new value reloads.
 * @param {number} [options.debounceMs] Delays each automatic load.
 * @param {number} [options.maxReloadPageCount] By default, a reload keeps the number of pages.
 * @param {(session: object, resource: string, params: object) => Promise<object>} [options.fetchPage] Must keep its identity between renders.
 */
export function useServerPages(resource, options = {}) {
  const { params, isEnabled = true, revision, debounceMs = 0 } = options;
  const { maxReloadPageCount = Infinity, fetchPage = fetchApiPage } = options;
  const canRequest = useIsOnline() && isEnabled;
  // A cache reset can follow a loss of access, so it discards the pages.
  const resetCount = useSelector(selectResetCount);
  const requestKey = JSON.stringify({ resource, params, resetCount });
  const { state, loadPages, getLatestLoad } = usePageLoader(requestKey, fetchPage);
  const { pages, isLoadingMore, hasFailed } = state;
  const hasMore = Boolean(pages.at(-1)?.nextCursor);

  const reload = useCallback(async () => {
    const pageCount = Math.min(getLatestLoad()?.pageCount ?? 1, maxReloadPageCount);
    if (canRequest) await loadPages(NO_PAGES, pageCount);
  }, [canRequest, getLatestLoad, loadPages, maxReloadPageCount]);

  const loadMore = useCallback(async () => {
    if (!canRequest || !getLatestLoad()?.isSettled) return;
    if (hasMore || pages.length === 0) await loadPages(pages, pages.length + 1);
  }, [canRequest, getLatestLoad, hasMore, loadPages, pages]);

  useEffect(() => {
    const timer = setTimeout(reload, debounceMs);
    return () => clearTimeout(timer);
  }, [reload, debounceMs, revision]);

  return {
    pages,
    hasMore,
    isLoadingFirstPage: canRequest && pages.length === 0 && !hasFailed,
    isLoadingMore,
    hasFailed,
    loadMore,
    reload,
  };
}
