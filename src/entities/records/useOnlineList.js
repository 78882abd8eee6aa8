import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';
import { useSession } from '../../session/SessionContext';

async function loadPages(api, path, pageCount) {
  const items = [];
  let cursor;
  for (let index = 0; index < pageCount && cursor !== null; index += 1) {
    const { data } = await api.get(path, { params: { cursor } });
    items.push(...data.items);
    cursor = data.nextCursor;
  }
  return { items, hasMore: cursor !== null };
}

/**
 * A list that is never cached. `items` is null until it has loaded, and survives a failed reload.
 * Every load starts from the first page, so that the shown pages never have a gap.
 *
 * @param {string} path Must not change while the component is mounted.
 * @param {unknown} [revision] A new value loads the list again.
 */
export function useOnlineList(path, revision) {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const [request, setRequest] = useState({ pageCount: 1 });
  const [result, setResult] = useState({ items: null, hasMore: false });

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    loadPages(api, path, request.pageCount).then(
      pages => isCurrent && setResult({ ...pages, request }),
      () => isCurrent && setResult(previous => ({ ...previous, request, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, path, revision, isOnline, request]);

  const isSettled = result.request === request;
  return {
    items: result.items,
    hasMore: result.hasMore,
    isLoading: isOnline && !isSettled,
    hasFailed: isOnline && isSettled && Boolean(result.hasFailed),
    reload: () => setRequest({ ...request }),
    loadMore: () => setRequest({ pageCount: request.pageCount + 1 }),
  };
}
