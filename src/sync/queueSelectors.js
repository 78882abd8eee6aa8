import { createSelector } from '@reduxjs/toolkit';

import { isFlagged } from './queueRules';

const selectSaves = state => state.queue.saves;

/** Each save that has pending changes, oldest first. Users count these as "changes". */
export const selectPendingSaves = createSelector(
  [selectSaves, state => state.queue.pendingChanges],
  (saves, pendingChanges) => {
    const pendingSaves = new Map();
    for (const change of pendingChanges) {
      const pending = pendingSaves.get(change.saveId) ?? {
        ...saves[change.saveId],
        changes: [],
        attempts: 0,
        isFlagged: false,
      };
      pendingSaves.set(change.saveId, {
        ...pending,
        changes: [...pending.changes, change],
        attempts: Math.max(pending.attempts, change.attempts),
        isFlagged: pending.isFlagged || isFlagged(change),
      });
    }
    return [...pendingSaves.values()];
  },
);

/** Each failed change together with its save's `id`, `label` and `form`. */
export const selectFailedSaves = createSelector(
  [selectSaves, state => state.queue.failedChanges],
  (saves, failedChanges) =>
    failedChanges.map(failedChange => ({ ...saves[failedChange.saveId], ...failedChange })),
);

export function selectFailedSave(state, saveId) {
  return selectFailedSaves(state).find(save => save.id === saveId);
}

/** Whether the record is missing because the change that creates it has failed. */
export function selectHasFailedCreate(state, id) {
  return state.queue.failedChanges.some(({ changes }) =>
    changes.some(change => change.op === 'create' && change.entityId === id),
  );
}

/** The number of saves that have failed or are flagged. */
export function selectAttentionCount(state) {
  const flaggedSaves = selectPendingSaves(state).filter(save => save.isFlagged);
  return flaggedSaves.length + selectFailedSaves(state).length;
}
