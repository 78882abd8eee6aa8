import { getChunkName } from './createCacheStorage';
import { createSerialRunner } from './createSerialRunner';

/**
 * Tracks which chunks differ from the disk, and writes only those.
 *
 * @param {() => { header: object, tables: object }} getContent
 * @param {boolean} isStale Whether what is on disk must be removed before the first write.
 */
export function createCacheWriter(cacheStorage, getContent, isStale) {
  const runSerially = createSerialRunner();
  let changedChunkNames = new Set();
  let isRemovalNeeded = isStale;
  let isAbandoned = false;

  async function removeStoredCache() {
    isAbandoned = true;
    await cacheStorage.removeCache();
  }

  async function writeChanges() {
    if (isAbandoned) return;

    const content = getContent();
    const chunkNames = changedChunkNames;
    const isRemoving = isRemovalNeeded;
    changedChunkNames = new Set();
    isRemovalNeeded = false;
    try {
      if (isRemoving) await cacheStorage.removeCache();
      await cacheStorage.writeCache(content, chunkNames);
    } catch {
      await removeStoredCache();
    }
  }

  return {
    markChanged(changes) {
      for (const { entity, id } of changes) changedChunkNames.add(getChunkName(entity, id));
    },
    markReset() {
      changedChunkNames = new Set();
      isRemovalNeeded = true;
    },
    flush: () => runSerially(writeChanges),
    /** Removes the stored cache. Until the next start, records are kept in memory only. */
    abandonStorage: () => runSerially(removeStoredCache),
  };
}
