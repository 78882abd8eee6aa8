import { READER_RULES } from './readerRules.js';
import { toReaderRow } from './readers.js';
import { moveToEndOfChangeLog } from '../db/changeLog.js';
import { ENTITY_TABLES } from '../db/entityTables.js';
import { republishNotifications } from '../modules/notifications/repository.js';

function getSequence(database, { entity, id }) {
  return database.getValue(`SELECT sequence FROM ${ENTITY_TABLES[entity]} WHERE id = @id`, { id });
}

function serializeReaders(readers) {
  const keys = readers.map(reader => `${reader.readerId}/${reader.managedUserId}`);
  return [...new Set(keys)].sort().join();
}

function deleteReaderRows(database, row) {
  database.execute(
    'DELETE FROM record_readers WHERE entity = @entity AND record_sequence = @sequence',
    row,
  );
}

/** Returns whether the stored readers changed. */
function storeReaders(database, { orgId, entity, id }) {
  const row = { entity, sequence: getSequence(database, { entity, id }) };
  const readers = READER_RULES[entity](database, id).map(reader =>
    toReaderRow(database, orgId, reader),
  );
  const storedReaders = database.getRows(
    `SELECT reader_id AS readerId, managed_user_id AS managedUserId FROM record_readers
     WHERE entity = @entity AND record_sequence = @sequence`,
    row,
  );
  if (serializeReaders(readers) === serializeReaders(storedReaders)) return false;

  deleteReaderRows(database, row);
  for (const reader of readers) {
    database.execute(
      `INSERT OR IGNORE INTO record_readers (reader_id, entity, record_sequence, managed_user_id)
       VALUES (@readerId, @entity, @sequence, @managedUserId)`,
      { ...row, ...reader },
    );
  }
  return true;
}

function listDependants(database, { entity, id }) {
  return database.getRows(
    `SELECT 'comment' AS entity, id FROM comments WHERE target_id = @id AND target_type = @entity
     UNION ALL
     SELECT 'process' AS entity, id FROM processes WHERE target_id = @id AND target_type = @entity`,
    { entity, id },
  );
}

/**
 * Recomputes who may read the record. When that changes, the record, its comments, processes and
 * notifications move to the end of the change log, so that each device gains or drops them.
 */
export function refreshReaders(database, { orgId, entity, id }) {
  if (!(entity in READER_RULES) || !storeReaders(database, { orgId, entity, id })) return;

  moveToEndOfChangeLog(database, { orgId, entity, id });
  republishNotifications({ database, orgId }, { targetType: entity, targetId: id });
  for (const dependant of listDependants(database, { entity, id })) {
    refreshReaders(database, { orgId, ...dependant });
  }
}

/** Call it before deleting the record's row. */
export function removeReaders(database, record) {
  deleteReaderRows(database, { entity: record.entity, sequence: getSequence(database, record) });
}
