import { isRecordUsed } from './isRecordUsed.js';
import { logDeletion, logWrite } from './logWrite.js';
import { getReadableRecord } from './readableRecords.js';
import { assertNoConflict } from './writeGuards.js';

/**
 * Deletes the record, or sets `active` to false if another record uses it.
 *
 * @param {{ entity: string, id: string, baseUpdatedAt?: string }} deletion
 * @param {{ saveRecord: (database, record) => void, deleteRow: (database, id) => void }} repository
 */
export function deleteOrArchive(context, { entity, id, baseUpdatedAt }, { saveRecord, deleteRow }) {
  const { database } = context;
  const record = getReadableRecord(context, entity, id);
  assertNoConflict(context, entity, id, baseUpdatedAt);
  if (!isRecordUsed(database, entity, id)) {
    logDeletion(context, { entity, id });
    deleteRow(database, id);
  } else if (record.active) {
    saveRecord(database, { ...record, active: false });
    logWrite(context, { entity, id, action: 'archive', fields: { active: false } });
  }
}
