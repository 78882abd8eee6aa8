import {
  addSave,
  discardSave,
  dismissFailedChange,
  dismissReplacedSave,
  listFileKeys,
  requeueSave,
} from './queueRules';

const RESPONSE_WAIT_MS = 2000;

function toUploadChange({ fileKey, fileName, mimeType, sizeBytes }) {
  return {
    entity: 'file',
    entityId: fileKey,
    op: 'create',
    payload: { fileName, mimeType, sizeBytes },
  };
}

/** @returns {{ status: 'applied' | 'pending' } | { status: 'failed', failedChange: object }} */
function getSaveOutcome(queue, saveId) {
  const failedChange = queue.failedChanges.find(item => item.saveId === saveId);
  if (failedChange) return { status: 'failed', failedChange };
  return { status: saveId in queue.saves ? 'pending' : 'applied' };
}

async function writeWithCopies({ queue, files }, uploads, getNextQueue) {
  try {
    for (const upload of uploads) await files.keepCopy(upload);
    await queue.updateWithinLimit(getNextQueue);
  } catch (error) {
    // Nothing else would remove a copy that no save refers to.
    const usedFileKeys = listFileKeys(queue.getQueue());
    const fileKeys = uploads.map(upload => upload.fileKey);
    await files.removeCopies(fileKeys.filter(fileKey => !usedFileKeys.includes(fileKey)));
    throw error;
  }
}

/** Puts the user's edits in the queue, and reports those that fail. */
export function createSaver({ platform, store, queue, files, canSend }, requestSync) {
  const awaitedSaveIds = new Set();

  /** Resolves once the request is on disk. @param {import('./queueTypes').SaveRequest} request */
  async function enqueueSave({ label, changes, uploads = [], form = null, replacesSaveId }) {
    const { generateId } = platform.crypto;
    const save = { id: generateId(), label, form, fileKeys: uploads.map(upload => upload.fileKey) };
    const createdAt = platform.clock.now().toISOString();
    const entries = [...uploads.map(toUploadChange), ...changes].map(change => ({
      ...change,
      id: generateId(),
      saveId: save.id,
      createdAt,
    }));
    await writeWithCopies({ queue, files }, uploads, current =>
      addSave(dismissReplacedSave(current, replacesSaveId), save, entries),
    );
    requestSync();
    return save.id;
  }

  function waitForOutcome(saveId) {
    return new Promise(resolve => {
      const timer = setTimeout(finishWaiting, RESPONSE_WAIT_MS);
      const unsubscribe = store.subscribe(checkOutcome);

      function finishWaiting() {
        clearTimeout(timer);
        unsubscribe();
        resolve(getSaveOutcome(queue.getQueue(), saveId));
      }
      function checkOutcome() {
        if (!canSend() || getSaveOutcome(queue.getQueue(), saveId).status !== 'pending') {
          finishWaiting();
        }
      }
      checkOutcome();
    });
  }

  /** For forms: online, it also waits briefly for the server, so that an error can show under its field. */
  async function saveAndWait(request) {
    const saveId = await enqueueSave(request);
    awaitedSaveIds.add(saveId);
    const outcome = await waitForOutcome(saveId);
    awaitedSaveIds.delete(saveId);
    return outcome;
  }

  /** Calls `listener` with each new failed change that no form is waiting for. */
  function subscribeToFailures(listener) {
    let knownFailures = queue.getQueue().failedChanges;
    return store.subscribe(() => {
      const { failedChanges } = queue.getQueue();
      const newFailure = failedChanges.find(item => !knownFailures.includes(item));
      knownFailures = failedChanges;
      if (newFailure && !awaitedSaveIds.has(newFailure.saveId)) listener(newFailure);
    });
  }

  async function discardPendingSave(saveId) {
    await queue.update(current =>
      discardSave(current, { saveId, failedAt: platform.clock.now().toISOString() }),
    );
    requestSync();
  }

  async function retryFailedSave(saveId) {
    await queue.update(current => requeueSave(current, saveId));
    requestSync();
  }

  return {
    enqueueSave,
    retryFailedSave,
    saveAndWait,
    subscribeToFailures,
    discardPendingSave,
    dismissFailedSave: saveId => queue.update(current => dismissFailedChange(current, saveId)),
  };
}
