import { deflateRawSync, inflateRawSync } from 'node:zlib';

const CHUNK_ROW_COUNT = 200;
const COMPRESSION_LEVEL = 1;

/**
 * Packs rows for the way from the worker to the main thread. Cloning them as objects would block
 * that thread, and both would hold every row in full.
 */
export function packRows(rows, convertRow) {
  return Array.from({ length: Math.ceil(rows.length / CHUNK_ROW_COUNT) }, (_, index) => {
    const chunk = rows.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT);
    return deflateRawSync(JSON.stringify(chunk.map(convertRow)), { level: COMPRESSION_LEVEL });
  });
}

export function* unpackRows(rowChunks) {
  for (const chunk of rowChunks) yield* JSON.parse(inflateRawSync(chunk));
}
