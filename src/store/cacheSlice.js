import { createAction } from '@reduxjs/toolkit';

/** @typedef {{ entity: string, id: string, record: object | null }} RecordChange A null record is a tombstone. */

export const loadCache = createAction('cache/load');
/** Payload: `{ changes: RecordChange[], isReset?: boolean, isComplete?: boolean }`. */
export const updateCache = createAction('cache/update');
/** Payload: `RecordChange[]` from a response that is shown but not cached. */
export const updateUncachedRecords = createAction('cache/updateUncached');

/**
 * `tables` maps entity, then id, to a confirmed record. `isComplete` once a snapshot has ended.
 * `tombstones` (by entity, then id) and `resetCount` are in memory only. They invalidate a record
 * that a screen shows from an uncached response. `uncachedTables`, in memory too, holds such
 * records, so that a queued change to one has something to apply to.
 */
const INITIAL_STATE = {
  tables: {},
  uncachedTables: {},
  isComplete: false,
  tombstones: {},
  resetCount: 0,
};

export const selectResetCount = state => state.cache.resetCount;

export function selectHasTombstone(state, entity, id) {
  return state.cache.tombstones[entity]?.[id] === true;
}

function applyTombstones(tombstones, changes) {
  const copiedTables = {};
  for (const { entity, id, record } of changes) {
    const hasTombstone = (copiedTables[entity] ?? tombstones[entity])?.[id] === true;
    if (hasTombstone === (record === null)) continue;

    copiedTables[entity] ??= { ...tombstones[entity] };
    copiedTables[entity][id] = record === null;
  }
  return { ...tombstones, ...copiedTables };
}

function applyRecordChanges(tables, changes) {
  const copiedTables = {};
  for (const { entity, id, record } of changes) {
    const table = copiedTables[entity] ?? tables[entity];
    if (record === null && table?.[id] === undefined) continue;

    copiedTables[entity] ??= { ...table };
    if (record === null) delete copiedTables[entity][id];
    else copiedTables[entity][id] = record;
  }
  return { ...tables, ...copiedTables };
}

/** Written without createSlice, because Immer would walk and freeze thousands of records. */
export function cacheReducer(state = INITIAL_STATE, action) {
  if (loadCache.match(action)) return { ...INITIAL_STATE, ...action.payload };
  if (updateUncachedRecords.match(action)) {
    return { ...state, uncachedTables: applyRecordChanges(state.uncachedTables, action.payload) };
  }
  if (!updateCache.match(action)) return state;

  const { changes, isReset = false, isComplete = state.isComplete } = action.payload;
  const { tables, uncachedTables, tombstones } = isReset ? INITIAL_STATE : state;
  return {
    tables: applyRecordChanges(tables, changes),
    uncachedTables: applyRecordChanges(
      uncachedTables,
      changes.filter(change => change.record === null),
    ),
    isComplete,
    tombstones: applyTombstones(tombstones, changes),
    resetCount: state.resetCount + (isReset ? 1 : 0),
  };
}
