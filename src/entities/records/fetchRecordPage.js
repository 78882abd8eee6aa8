import { MAX_PAGE_SIZE } from '@parafa/domain/limits';

import { fetchAllPages } from './fetchAllPages';
import { selectConfirmedTable } from '../../sync/overlay';

/** The cache already holds the most recent records, so this pages on until it finds others. */
async function fetchUnseenPage({ sync, store }, entity, params) {
  let { cursor } = params;
  for (;;) {
    const knownRecords = selectConfirmedTable(store.getState(), entity);
    const page = await sync.fetchPage(entity, { ...params, cursor, limit: MAX_PAGE_SIZE });
    if (page.nextCursor === null || page.items.some(record => !knownRecords[record.id])) {
      return page;
    }
    cursor = page.nextCursor;
  }
}

/** A `fetchPage` for `useServerPages`. The records go to the cache, unless `isCached` is false. */
export function fetchRecordPage(session, entity, params) {
  return params.cursor
    ? fetchUnseenPage(session, entity, params)
    : session.sync.fetchPage(entity, params);
}

/** Like `fetchRecordPage`, with the whole list as its first page. */
export function fetchFullRecordPage({ sync }, entity, params) {
  return fetchAllPages(sync, entity, params);
}
