import { createSerialRunner } from './createSerialRunner';
import { QueueFullError } from './QueueFullError';
import { createEmptyQueue, listFileKeys } from './queueRules';
import { replaceQueue } from '../store/queueSlice';

const QUEUE_FORMAT_VERSION = 1;
/** Android cannot read a value over about 2 MB. The rest is for the problems of failed changes. */
const MAX_QUEUE_SIZE_BYTES = 1_000_000;

/** A queue that cannot be read is an error. Replacing it would lose the user's changes. */
function parseQueue(json) {
  const { formatVersion, ...queue } = JSON.parse(json);
  if (formatVersion !== QUEUE_FORMAT_VERSION) {
    throw new Error(
      `the stored queue has formatVersion=${formatVersion}, expected ${QUEUE_FORMAT_VERSION}`,
    );
  }
  return queue;
}

function getSizeBytes(queue) {
  return new TextEncoder().encode(JSON.stringify(queue)).length;
}

/** A save that replaces a failed one may fit although failures took the queue past the limit. */
function assertWithinLimit(previous, next) {
  const sizeBytes = getSizeBytes(next);
  if (sizeBytes > MAX_QUEUE_SIZE_BYTES && sizeBytes > getSizeBytes(previous)) {
    throw new QueueFullError(`the queue's sizeBytes=${sizeBytes} exceeds ${MAX_QUEUE_SIZE_BYTES}`);
  }
  return next;
}

/** Loads the queue into the store. Each update is on disk before the store shows it. */
export async function openQueue({ platform, store, scope, cache, files }) {
  const storageKey = `queue:${scope}`;
  const runSerially = createSerialRunner();
  const getQueue = () => store.getState().queue;

  async function writeQueue(queue) {
    const json = JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, ...queue });
    try {
      await platform.storage.setItem(storageKey, json);
    } catch {
      // The storage may be full, and the cache can be downloaded again.
      await cache.abandonStorage();
      await platform.storage.setItem(storageKey, json);
    }
  }

  async function commitUpdate(getNextQueue) {
    const previous = getQueue();
    const next = getNextQueue(previous);
    await writeQueue(next);
    store.dispatch(replaceQueue(next));

    const usedFileKeys = new Set(listFileKeys(next));
    await files.removeCopies(listFileKeys(previous).filter(fileKey => !usedFileKeys.has(fileKey)));
  }

  const storedJson = await platform.storage.getItem(storageKey);
  store.dispatch(
    replaceQueue(
      storedJson ? parseQueue(storedJson) : createEmptyQueue(platform.crypto.generateId()),
    ),
  );

  return {
    getQueue,
    /** @param {(queue: import('./queueTypes').Queue) => import('./queueTypes').Queue} getNextQueue */
    update: getNextQueue => runSerially(() => commitUpdate(getNextQueue)),
    /** Like `update`, but rejects with a QueueFullError and writes nothing if the result is too large. */
    updateWithinLimit: getNextQueue =>
      runSerially(() => commitUpdate(queue => assertWithinLimit(queue, getNextQueue(queue)))),
    waitForWrites: () => runSerially(() => {}),
  };
}
