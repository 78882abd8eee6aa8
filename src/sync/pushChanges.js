import { countFailedAttempt, failSave, findNextChange, removeAppliedChange } from './queueRules';
import { sendChange } from './sendChange';
import { findRejection, isServerDiskFull } from '../api/problems';

const FILE_MISSING_PROBLEM = { code: 'file_missing' };

/** Resolves with `{ record }`, `{ problem }` for a rejection, or `{ retryableError }`. */
async function attemptChange({ api, files, queue }, change) {
  try {
    if (change.entity !== 'file') {
      return { record: await sendChange(api, change, queue.getQueue().deviceId) };
    }

    const isUploaded = await files.uploadCopy({ ...change.payload, fileKey: change.entityId });
    return isUploaded ? {} : { problem: FILE_MISSING_PROBLEM };
  } catch (error) {
    const rejection = findRejection(error);
    if (!rejection) return { retryableError: error };

    const { record, type, title, detail, ...problem } = rejection;
    return { problem, record: change.entity === 'file' ? undefined : record };
  }
}

async function settleChange({ platform, cache, queue }, change, { record, problem }) {
  // The cache goes first: a restart in between replays the change, which repeats no effect.
  if (record !== undefined) {
    await cache.applyWriteResult({ entity: change.entity, id: change.entityId, record });
  }
  const failedAt = platform.clock.now().toISOString();
  await queue.update(current =>
    problem
      ? failSave(current, { saveId: change.saveId, problem, failedAt })
      : removeAppliedChange(current, change.id),
  );
}

/** Sends the queue in order, until it is empty or every remaining change has to wait. */
export async function pushChanges(dependencies) {
  const { queue, backoff, canSend } = dependencies;

  while (canSend()) {
    const change = findNextChange(queue.getQueue(), backoff.getWaitingIds());
    if (!change) return;

    const result = await attemptChange(dependencies, change);
    if (!result.retryableError) {
      await settleChange(dependencies, change, result);
    } else if (canSend()) {
      backoff.startWaiting(change.id, change.attempts + 1);
      const isServerFull = isServerDiskFull(result.retryableError);
      await queue.update(current => countFailedAttempt(current, change.id, { isServerFull }));
    }
  }
}
