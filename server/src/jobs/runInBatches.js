import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/**
 * Calls `processBatch` until a batch is not full or `signal` aborts. Requests run between batches.
 *
 * @param {(limit: number) => number | Promise<number>} processBatch Returns its row count.
 */
export async function runInBatches(signal, processBatch) {
  while (!signal.aborted && (await processBatch(BATCH_SIZE)) === BATCH_SIZE) await setImmediate();
}
