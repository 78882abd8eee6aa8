export function moveToEndOfChangeLog(database, { orgId, entity, id }) {
  database.execute(
    'INSERT OR REPLACE INTO change_log (org_id, entity, record_id) VALUES (@orgId, @entity, @id)',
    { orgId, entity, id },
  );
}

/** True for a deleted record too, so that an id is never reused. */
export function isIdUsed(database, { entity, id }) {
  const sql = 'SELECT 1 FROM change_log WHERE record_id = @id AND entity = @entity';
  return database.getValue(sql, { entity, id }) !== undefined;
}

/** The `+` keeps SQLite from compiling the statement again for each `limit`. */
export function listChanges(database, { orgId, afterSequence, limit }) {
  return database.getRows(
    `SELECT sequence, entity, record_id AS id FROM change_log
     WHERE org_id = @orgId AND sequence > @afterSequence ORDER BY sequence LIMIT +@limit`,
    { orgId, afterSequence, limit },
  );
}

export function getLastChangeSequence(database, orgId) {
  return database.getValue(
    'SELECT coalesce(max(sequence), 0) FROM change_log WHERE org_id = @orgId',
    { orgId },
  );
}

export function getSyncEpoch(database) {
  return database.getValue('SELECT epoch FROM sync_epoch');
}
