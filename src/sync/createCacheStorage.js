const CACHE_FORMAT_VERSION = 1;
const CHUNKS_PER_ENTITY = 32;

/** Ids are UUIDs, whose last digits are random. */
function getChunkIndex(id) {
  return Number.parseInt(id.slice(-2), 16) % CHUNKS_PER_ENTITY;
}

export function getChunkName(entity, id) {
  return `${entity}:${getChunkIndex(id)}`;
}

/**
 * Stores records in chunks, and a header with the sync cursor. The header is written last and
 * removed first, so a stored cursor never points past the stored records.
 */
export function createCacheStorage(storage, scope) {
  const headerKey = `cache-header:${scope}`;
  const chunkPrefix = `cache-chunk:${scope}:`;

  async function listChunkKeys() {
    return (await storage.getAllKeys()).filter(key => key.startsWith(chunkPrefix));
  }

  /** Returns null when there is no cache of this format, and throws when it is corrupt. */
  async function readCache() {
    const header = JSON.parse(await storage.getItem(headerKey));
    if (header?.formatVersion !== CACHE_FORMAT_VERSION) return null;

    const tables = {};
    for (const [key, json] of await storage.multiGet(await listChunkKeys())) {
      const [entity] = key.slice(chunkPrefix.length).split(':');
      const table = (tables[entity] ??= {});
      for (const record of JSON.parse(json)) table[record.id] = record;
    }
    return { header, tables };
  }

  function serializeChunks(tables, chunkNames) {
    const recordsByChunk = new Map([...chunkNames].map(name => [name, []]));
    const entities = new Set([...chunkNames].map(name => name.split(':')[0]));
    for (const entity of entities) {
      const chunks = Array.from({ length: CHUNKS_PER_ENTITY }, (_, index) =>
        recordsByChunk.get(`${entity}:${index}`),
      );
      for (const record of Object.values(tables[entity] ?? {})) {
        chunks[getChunkIndex(record.id)]?.push(record);
      }
    }
    return [...recordsByChunk].map(([name, records]) => [
      chunkPrefix + name,
      JSON.stringify(records),
    ]);
  }

  async function writeCache({ header, tables }, chunkNames) {
    if (chunkNames.size > 0) await storage.multiSet(serializeChunks(tables, chunkNames));
    await storage.setItem(
      headerKey,
      JSON.stringify({ ...header, formatVersion: CACHE_FORMAT_VERSION }),
    );
  }

  async function removeCache() {
    await storage.removeItem(headerKey);
    const chunkKeys = await listChunkKeys();
    if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys);
  }

  return { readCache, writeCache, removeCache };
}
