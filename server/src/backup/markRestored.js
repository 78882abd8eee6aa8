import { ENTITY_TABLES } from '../db/entityTables.js';

/** A write by no user and no device, so that every change queued before it is a conflict. */
function logWriteToEveryRecord(database, now) {
  for (const [entity, table] of Object.entries(ENTITY_TABLES)) {
    database.execute(
      `UPDATE ${table} SET updated_at =
         iif(updated_at >= @now, strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'), @now)`,
      { now },
    );
    database.execute(
      `INSERT INTO audit_events (org_id, entity, record_id, action, fields, occurred_at, record_updated_at)
       SELECT org_id, @entity, id, 'restore_backup', '{}', @now, updated_at FROM ${table}`,
      { entity, now },
    );
  }
}

/** The backup holds tokens that have been revoked, rotated or used since. */
function revokeAllTokens(database) {
  database.execute('DELETE FROM sessions');
  database.execute('DELETE FROM authorization_codes');
  database.execute('DELETE FROM activation_tokens');
}

/** Makes a backup's database safe for devices that have seen later data. */
export function markRestored(database, now) {
  database.runTransaction(() => {
    database.execute('UPDATE sync_epoch SET epoch = lower(hex(randomblob(8)))');
    logWriteToEveryRecord(database, now.toISOString());
    revokeAllTokens(database);
  });
}
