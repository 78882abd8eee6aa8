import { applyChange } from '@parafa/domain/applyChange';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectHasTombstone } from '../store/cacheSlice';

const EMPTY_TABLE = {};
const EMPTY_OVERLAY = new Map();

export function selectConfirmedTable(state, entity) {
  return state.cache.tables[entity] ?? EMPTY_TABLE;
}

/**
 * A pending record's `updatedAt` is the base of its oldest change, so a form opened on it inherits
 * that. It is memoised, so that its row does not render again when another record changes.
 */
const applyPendingChange = weakMapMemoize((change, previous, userId) => {
  const record = applyChange(previous, change, userId);
  const updatedAt = previous?.isPending ? previous.updatedAt : change.baseUpdatedAt;
  return record && { ...record, updatedAt, isPending: true };
});

function buildOverlay(table, uncachedTable, pendingChanges, userId, entity) {
  const changes = pendingChanges.filter(change => change.entity === entity);
  if (changes.length === 0) return EMPTY_OVERLAY;

  const overlay = new Map();
  for (const change of changes) {
    const id = change.entityId;
    const previous = overlay.has(id) ? overlay.get(id) : (table[id] ?? uncachedTable?.[id]);
    overlay.set(id, applyPendingChange(change, previous, userId));
  }
  return overlay;
}

const selectOverlay = createSelector(
  [
    selectConfirmedTable,
    (state, entity) => state.cache.uncachedTables[entity],
    state => state.queue.pendingChanges,
    state => state.userId,
    (_state, entity) => entity,
  ],
  buildOverlay,
);

/** The confirmed record with its queued changes applied, or undefined. */
export function selectRecord(state, entity, id) {
  const overlay = selectOverlay(state, entity);
  return overlay.has(id) ? overlay.get(id) : selectConfirmedTable(state, entity)[id];
}

/** `(state, entity)`: every record of the entity, in no particular order. */
export const selectRecords = createSelector(
  [selectConfirmedTable, selectOverlay],
  (table, overlay) => {
    const confirmedRecords = Object.values(table);
    if (overlay.size === 0) return confirmedRecords;
    return [
      ...[...overlay.values()].filter(Boolean),
      ...confirmedRecords.filter(record => !overlay.has(record.id)),
    ];
  },
);

export function selectHasPendingChange(state, entity, id) {
  return selectOverlay(state, entity).has(id);
}

export function selectHasPendingDelete(state, entity, id) {
  return state.queue.pendingChanges.some(
    change => change.op === 'delete' && change.entity === entity && change.entityId === id,
  );
}

/** Whether the record's copy in an uncached response gives way to a tombstone or a queued change. */
export function selectIsSuperseded(state, entity, id) {
  return selectHasTombstone(state, entity, id) || selectHasPendingChange(state, entity, id);
}
