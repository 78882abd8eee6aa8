import { createAction } from '@reduxjs/toolkit';

/** @typedef {{ entity: string, id: string, record: object | null }} RecordChange A null record is a tombstone. */

export const loadCache = createAction('cache/load');
/** Payload: `{ changes: RecordChange[], isReset?: boolean, isComplete?: boolean }`. */
export const updateCache = createAction('cache/update');

/** `tables` maps entity, then id, to a confirmed record. `isComplete` once a snapshot has ended. */
const INITIAL_STATE = { tables: {}, isComplete: false };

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
  if (loadCache.match(action)) return action.payload;
  if (!updateCache.match(action)) return state;

  const { changes, isReset = false, isComplete = state.isComplete } = action.payload;
  return { tables: applyRecordChanges(isReset ? {} : state.tables, changes), isComplete };
}
