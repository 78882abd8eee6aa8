import { createBackoff } from './createBackoff';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { updateSyncStatus } from '../store/syncStatusSlice';

const CYCLE_BACKOFF_ID = 'cycle';

/** The one loop that pushes, then pulls. A request during a cycle causes one more cycle. */
export function createSyncLoop(dependencies, onSynced) {
  const { store, canSend } = dependencies;
  const backoff = createBackoff(requestSync);
  let runningLoop = null;
  let isCycleRequested = false;
  let failedCycleCount = 0;

  async function runCycle() {
    try {
      await pushChanges({ ...dependencies, backoff });
      await pullChanges(dependencies, () => isCycleRequested);
      failedCycleCount = 0;
      onSynced();
    } catch {
      if (!canSend()) return;
      failedCycleCount += 1;
      backoff.startWaiting(CYCLE_BACKOFF_ID, failedCycleCount);
    }
    store.dispatch(updateSyncStatus({ hasPullFailed: failedCycleCount > 0 }));
  }

  async function runLoop() {
    store.dispatch(updateSyncStatus({ isSyncing: true }));
    while (isCycleRequested && canSend()) {
      isCycleRequested = false;
      await runCycle();
    }
    runningLoop = null;
    store.dispatch(updateSyncStatus({ isSyncing: false }));
  }

  /** Resolves when the loop is idle again. It never rejects. */
  function requestSync() {
    isCycleRequested = true;
    if (runningLoop === null && canSend()) runningLoop = runLoop();
    return runningLoop ?? Promise.resolve();
  }

  /** Like `requestSync`, without waiting for any backoff. */
  function syncNow() {
    backoff.clearAll();
    return requestSync();
  }

  async function waitForStop() {
    await runningLoop;
    backoff.clearAll();
  }

  return { requestSync, syncNow, waitForStop };
}
