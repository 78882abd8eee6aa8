/** The base of a record that only this device knows. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const FLAGGED_ATTEMPT_COUNT = 5;
const DEPENDENCY_PROBLEM = { code: 'dependency_failed' };

export function createEmptyQueue(deviceId) {
  return { deviceId, saves: {}, pendingChanges: [], failedChanges: [] };
}

export function isFlagged(change) {
  return change.attempts >= FLAGGED_ATTEMPT_COUNT;
}

function listChangesTo(pendingChanges, { entity, entityId }) {
  return pendingChanges.filter(change => change.entity === entity && change.entityId === entityId);
}

/** The user has not seen what others wrote since the oldest queued change to the record. */
function getBase(pendingChanges, reference) {
  const [oldestChange] = listChangesTo(pendingChanges, reference);
  const bases = [oldestChange?.baseUpdatedAt, reference.baseUpdatedAt].filter(Boolean);
  return bases.sort()[0] ?? EPOCH_TIMESTAMP;
}

/**
 * Dependencies are transitive, so the last change to the whole record stands for all before it.
 * Changes to different child rows do not depend on each other.
 */
function listLastChanges(pendingChanges, reference) {
  const changes = listChangesTo(pendingChanges, reference).filter(
    ({ childId }) => !childId || !reference.childId || childId === reference.childId,
  );
  return changes.slice(
    Math.max(
      changes.findLastIndex(change => !change.childId),
      0,
    ),
  );
}

function listDependencyIds(pendingChanges, change) {
  const payloadJson = JSON.stringify(change.payload ?? {});
  const namedCreates = pendingChanges.filter(
    earlier => earlier.op === 'create' && payloadJson.includes(`"${earlier.entityId}"`),
  );
  const lastChanges = [change, change.target]
    .filter(Boolean)
    .flatMap(reference => listLastChanges(pendingChanges, reference));
  return [...new Set([...namedCreates, ...lastChanges].map(dependency => dependency.id))];
}

function appendChange(pendingChanges, change) {
  const { target } = change;
  return [
    ...pendingChanges,
    {
      ...change,
      baseUpdatedAt: getBase(pendingChanges, change),
      target: target?.baseUpdatedAt
        ? { ...target, baseUpdatedAt: getBase(pendingChanges, target) }
        : target,
      dependsOnIds: listDependencyIds(pendingChanges, change),
      attempts: 0,
    },
  ];
}

/** A save is kept as long as one of its changes is pending or failed. */
function pruneSaves(queue) {
  const saveIds = new Set(
    [...queue.pendingChanges, ...queue.failedChanges].map(item => item.saveId),
  );
  return { ...queue, saves: Object.fromEntries([...saveIds].map(id => [id, queue.saves[id]])) };
}

export function dismissFailedChange(queue, saveId) {
  return pruneSaves({
    ...queue,
    failedChanges: queue.failedChanges.filter(item => item.saveId !== saveId),
  });
}

/**
 * For a failed save whose form is saved again. An edit's form holds all of the record's fields, so it
 * also replaces the record's failed create, unless that create came with other changes, such as files.
 */
export function dismissReplacedSave(queue, saveId) {
  const replacedChanges = queue.failedChanges.find(item => item.saveId === saveId)?.changes ?? [];
  const editedId = replacedChanges.find(({ op, action }) => op === 'update' && !action)?.entityId;
  const failedChanges = queue.failedChanges.filter(
    ({ changes }) => !changes.every(({ op, entityId }) => op === 'create' && entityId === editedId),
  );
  return dismissFailedChange({ ...queue, failedChanges }, saveId);
}

export function addSave(queue, save, changes) {
  return pruneSaves({
    ...queue,
    saves: { ...queue.saves, [save.id]: save },
    pendingChanges: changes.reduce(appendChange, queue.pendingChanges),
  });
}

export function isDependencyFailure({ problem }) {
  return problem.code === DEPENDENCY_PROBLEM.code;
}

/** For a dependency failure only. Its changes were never sent, so their idempotency keys are unused. */
export function requeueSave(queue, saveId) {
  const failedChange = queue.failedChanges.find(item => item.saveId === saveId);
  if (!failedChange) return queue;
  return addSave(dismissFailedChange(queue, saveId), queue.saves[saveId], failedChange.changes);
}

export function removeAppliedChange(queue, changeId) {
  return pruneSaves({
    ...queue,
    pendingChanges: queue.pendingChanges.filter(change => change.id !== changeId),
  });
}

/** @param {{ isServerFull: boolean }} [cause] */
export function countFailedAttempt(queue, changeId, cause) {
  const pendingChanges = queue.pendingChanges.map(change =>
    change.id === changeId ? { ...change, ...cause, attempts: change.attempts + 1 } : change,
  );
  return { ...queue, pendingChanges };
}

/** Removes the changes of `saveId` and all that depend on them, and keeps their input by save. */
export function failSave(queue, { saveId, problem, failedAt }) {
  const removedIds = new Set();
  const failedBySaveId = new Map();
  for (const change of queue.pendingChanges) {
    const isRemoved =
      change.saveId === saveId || change.dependsOnIds.some(id => removedIds.has(id));
    if (!isRemoved) continue;

    removedIds.add(change.id);
    failedBySaveId.set(change.saveId, [...(failedBySaveId.get(change.saveId) ?? []), change]);
  }

  const earlierFailures = queue.failedChanges.filter(item => !failedBySaveId.has(item.saveId));
  const newFailures = [...failedBySaveId].map(([id, changes]) => ({
    saveId: id,
    changes: [...(queue.failedChanges.find(item => item.saveId === id)?.changes ?? []), ...changes],
    problem: id === saveId ? problem : DEPENDENCY_PROBLEM,
    failedAt,
  }));
  return {
    ...queue,
    pendingChanges: queue.pendingChanges.filter(change => !removedIds.has(change.id)),
    failedChanges: [...earlierFailures, ...newFailures],
  };
}

/** The user gives up a pending save. What depends on it becomes a failed change. */
export function discardSave(queue, { saveId, failedAt }) {
  return dismissFailedChange(failSave(queue, { saveId, problem: null, failedAt }), saveId);
}

/**
 * The next change to push. One that waits for its retry blocks all later ones, unless it is
 * flagged: then it blocks only its dependants and the rest of its save. The server may have applied
 * it, so a rejection of a later change must not fail it.
 *
 * @param {Set<string>} waitingIds
 */
export function findNextChange(queue, waitingIds) {
  const blockedIds = new Set();
  const blockedSaveIds = new Set();
  for (const change of queue.pendingChanges) {
    const isDependant =
      blockedSaveIds.has(change.saveId) || change.dependsOnIds.some(id => blockedIds.has(id));
    if (!isDependant && !waitingIds.has(change.id)) return change;
    if (!isDependant && !isFlagged(change)) return undefined;
    blockedIds.add(change.id);
    blockedSaveIds.add(change.saveId);
  }
  return undefined;
}

export function listFileKeys(queue) {
  return Object.values(queue.saves).flatMap(save => save.fileKeys);
}
