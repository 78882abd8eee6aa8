import { findRejection } from '../api/problems';
import { RESOURCE_PATHS } from '../api/resourcePaths';

/**
 * Reads beyond the cache. A response is cached only if no push or pull changed the cache since it
 * was requested, because it could otherwise undo a newer change or a tombstone.
 */
export function createReader({ api, cache }) {
  function cacheChanges(changes, requestRevision) {
    const isCached = cache.applyReadResult(changes, requestRevision);
    // The records are in the store already, and the next start can do without them.
    if (isCached) Promise.allSettled([cache.flush()]);
    return isCached;
  }

  async function fetchPage(entity, params) {
    const requestRevision = cache.getRevision();
    const { data } = await api.get(RESOURCE_PATHS[entity], { params });
    const changes = data.items.map(record => ({ entity, id: record.id, record }));
    return { ...data, isCached: cacheChanges(changes, requestRevision) };
  }

  /** `matches` holds `{ entity, id, record }` for the newest matches of every searchable entity. */
  async function fetchSearchMatches(q) {
    const requestRevision = cache.getRevision();
    const { data } = await api.get('/search', { params: { q } });
    const matches = Object.entries(data).flatMap(([entity, page]) =>
      page.items.map(record => ({ entity, id: record.id, record })),
    );
    return { matches, isCached: cacheChanges(matches, requestRevision) };
  }

  async function requestRecord(entity, id) {
    try {
      return (await api.get(`${RESOURCE_PATHS[entity]}/${encodeURIComponent(id)}`)).data;
    } catch (error) {
      if (findRejection(error)?.status === 404) return null;
      throw error;
    }
  }

  /** `record` is null when it is deleted or not readable. */
  async function fetchRecord(entity, id) {
    const requestRevision = cache.getRevision();
    const record = await requestRecord(entity, id);
    return { record, isCached: cacheChanges([{ entity, id, record }], requestRevision) };
  }

  return { fetchPage, fetchRecord, fetchSearchMatches };
}
