import { getAccessPredicate } from '../../access/accessPredicate.js';

const EVENT_COLUMNS = `audit_events.sequence, entity, action, fields, user_id AS userId,
  occurred_at AS occurredAt`;

/** The audit events of a record and of its processes that `user` may read, oldest first. */
export function listAuditEvents(database, user, { entity, id }) {
  const rows = database.getRows(
    `SELECT ${EVENT_COLUMNS} FROM audit_events WHERE record_id = @id AND entity = @entity
     UNION ALL
     SELECT ${EVENT_COLUMNS} FROM processes INDEXED BY processes_by_target
     CROSS JOIN audit_events ON record_id = processes.id AND entity = 'process'
     WHERE target_id = @id AND target_type = @entity AND action != 'restore_backup'
       AND ${getAccessPredicate('process')}
     ORDER BY 1`,
    { ...user.accessParameters, entity, id },
  );
  return rows.map(row => ({ ...row, fields: JSON.parse(row.fields) }));
}
