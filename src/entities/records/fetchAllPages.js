import { MAX_PAGE_SIZE } from '@parafa/domain/limits';

/** Every page of a list as one page. `params` must bound the list, as a date range does. */
export async function fetchAllPages(sync, entity, params) {
  const pages = [];
  let cursor;
  while (cursor !== null) {
    const page = await sync.fetchPage(entity, { ...params, cursor, limit: MAX_PAGE_SIZE });
    pages.push(page);
    cursor = page.nextCursor;
  }
  return {
    items: pages.flatMap(page => page.items),
    nextCursor: null,
    isCached: pages.every(page => page.isCached),
  };
}
