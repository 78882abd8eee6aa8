import { getSnapshotLimit } from '@parafa/domain/limits';

import { createCacheStorage } from './createCacheStorage';
import { createCacheWriter } from './createCacheWriter';
import {
  updateUncachedRecords,
  loadCache,
  selectHasTombstone,
  updateCache,
} from '../store/cacheSlice';
import { updateSyncStatus } from '../store/syncStatusSlice';

const EMPTY_HEADER = { cursor: null, snapshotCounts: null, lastSyncedAt: null };

function countRecords(tables) {
  return Object.fromEntries(
    Object.entries(tables).map(([entity, table]) => [entity, Object.keys(table).length]),
  );
}

/** Loads the confirmed records into the store, and keeps store and disk in step. */
export async function openCache({ platform, store, scope }) {
  const cacheStorage = createCacheStorage(platform.storage, scope);
  // A corrupt cache is the same as none: the next pull takes a snapshot.
  const stored = await cacheStorage.readCache().catch(() => null);
  let header = stored?.header ?? EMPTY_HEADER;
  let revision = 0;
  let resetRevision = 0;
  store.dispatch(
    loadCache({ tables: stored?.tables ?? {}, isComplete: header.snapshotCounts !== null }),
  );
  store.dispatch(updateSyncStatus({ lastSyncedAt: header.lastSyncedAt }));

  const getTables = () => store.getState().cache.tables;
  const writer = createCacheWriter(
    cacheStorage,
    () => ({ header, tables: getTables() }),
    stored === null,
  );

  function storeChanges(update) {
    const tables = getTables();
    if (update.isReset) writer.markReset();
    writer.markChanged(
      update.changes.filter(({ entity, id, record }) => record || tables[entity]?.[id]),
    );
    store.dispatch(updateCache(update));
  }

  /** The user's open work can exceed the limit, so the last snapshot's size counts too. */
  function hasDoubled() {
    if (header.snapshotCounts === null) return false;
    return Object.entries(countRecords(getTables())).some(
      ([entity, count]) =>
        count > 2 * Math.max(getSnapshotLimit(entity), header.snapshotCounts[entity] ?? 0),
    );
  }

  function applySyncPage({ changes, cursor, isReset, isSnapshot, hasMore }) {
    if (isReset || changes.length > 0) revision += 1;
    if (isReset) resetRevision = revision;
    storeChanges({ changes, isReset, isComplete: !isSnapshot });
    const snapshotCounts = isSnapshot ? null : (header.snapshotCounts ?? countRecords(getTables()));
    const lastSyncedAt = hasMore ? header.lastSyncedAt : platform.clock.now().toISOString();
    header = { cursor, snapshotCounts, lastSyncedAt };
    store.dispatch(updateSyncStatus({ lastSyncedAt }));
  }

  function applyWriteResult(change) {
    revision += 1;
    storeChanges({ changes: [change] });
    return writer.flush();
  }

  /** A reset or a tombstone can follow a loss of access, so either one invalidates the response. */
  function storeUncachedRecords(changes, requestRevision) {
    if (requestRevision < resetRevision) return;
    const state = store.getState();
    const validChanges = changes.filter(({ entity, id }) => !selectHasTombstone(state, entity, id));
    store.dispatch(updateUncachedRecords(validChanges));
  }

  /** Returns false, and caches nothing, when the cache changed after `requestRevision`. */
  function applyReadResult(changes, requestRevision) {
    if (requestRevision !== revision) {
      storeUncachedRecords(changes, requestRevision);
      return false;
    }

    const tables = getTables();
    const newChanges = changes.filter(
      ({ entity, id, record }) => tables[entity]?.[id]?.updatedAt !== record?.updatedAt,
    );
    if (newChanges.length > 0) storeChanges({ changes: newChanges });
    const tombstoneChanges = changes.filter(change => change.record === null);
    if (tombstoneChanges.length > 0) store.dispatch(updateUncachedRecords(tombstoneChanges));
    return true;
  }

  return {
    getCursor: () => header.cursor,
    getRevision: () => revision,
    hasDoubled,
    applySyncPage,
    applyWriteResult,
    applyReadResult,
    flush: writer.flush,
    abandonStorage: writer.abandonStorage,
  };
}
