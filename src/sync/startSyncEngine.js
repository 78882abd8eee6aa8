import { createChangeSocket } from './createChangeSocket';
import { createFileTransfer } from './createFileTransfer';
import { createReader } from './createReader';
import { createSaver } from './createSaver';
import { createSyncLoop } from './createSyncLoop';
import { openCache } from './openCache';
import { openQueue } from './openQueue';
import { prefetchFiles } from './prefetchFiles';
import { updateSyncStatus } from '../store/syncStatusSlice';

/**
 * Loads the cache and the queue into `store`, and keeps them in sync until `signal` aborts.
 *
 * @param {object} options
 * @param {string} options.scope Names the server, workspace and user that the stored data belongs to.
 */
export async function startSyncEngine({
  platform,
  store,
  api,
  scope,
  baseUrl,
  getAccessToken,
  signal,
}) {
  const canSend = () => store.getState().syncStatus.isOnline && !signal.aborted;
  const files = createFileTransfer({ platform, store, api, getAccessToken, signal });
  const cache = await openCache({ platform, store, scope });
  const queue = await openQueue({ platform, store, scope, cache, files });
  const dependencies = { platform, store, api, cache, queue, files, canSend };

  const loop = createSyncLoop(dependencies, () => {
    if (!canSend()) return;
    socket.connect();
    prefetchFiles(dependencies);
  });
  const socket = createChangeSocket({ baseUrl, getAccessToken, onChange: loop.requestSync });

  const connection = { hasNetwork: true, isExpired: false };

  function updateConnection(changes) {
    const { hasNetwork, isExpired } = Object.assign(connection, changes);
    const isOnline = hasNetwork && !isExpired;
    store.dispatch(updateSyncStatus({ isOnline, isExpired }));
    if (isOnline) loop.syncNow();
    else socket.disconnect();
  }

  const unsubscribeFromForeground = platform.appState.subscribeToForeground(loop.syncNow);
  const unsubscribeFromNetwork = platform.network.subscribe(hasNetwork =>
    updateConnection({ hasNetwork }),
  );

  /** Call it after aborting `signal`. It resolves once nothing more will be written. */
  async function stop() {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    socket.disconnect();
    await loop.waitForStop();
    await queue.waitForWrites();
  }

  /** Removes everything but the queue. */
  async function removeCachedData() {
    await cache.abandonStorage();
    await files.removeDownloads();
  }

  return {
    ...createSaver(dependencies, loop.requestSync),
    ...createReader(dependencies),
    findLocalUri: files.findLocalUri,
    getLocalUri: files.getLocalUri,
    downloadExport: files.downloadExport,
    syncNow: loop.syncNow,
    subscribeToImportProgress: socket.subscribeToImportProgress,
    setExpired: isExpired => updateConnection({ isExpired }),
    stop,
    removeCachedData,
  };
}

/** @typedef {Awaited<ReturnType<typeof startSyncEngine>>} SyncEngine */
