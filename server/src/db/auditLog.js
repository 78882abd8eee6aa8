export function insertAuditEvent(database, event) {
  database.execute(
    `INSERT INTO audit_events
       (org_id, entity, record_id, action, fields, user_id, device_id, occurred_at, record_updated_at)
     VALUES (@orgId, @entity, @id, @action, @fields, @userId, @deviceId, @occurredAt, @updatedAt)`,
    { ...event, fields: JSON.stringify(event.fields) },
  );
}

/** The last write after `baseUpdatedAt` from another user or device. A null device equals none. */
export function findConflictingEvent(database, { entity, id, baseUpdatedAt, userId, deviceId }) {
  return database.getRow(
    `SELECT user_id AS userId FROM audit_events
     WHERE record_id = @id AND entity = @entity AND record_updated_at > @baseUpdatedAt
       AND (user_id = @userId AND device_id = @deviceId) IS NOT TRUE
     ORDER BY record_updated_at DESC LIMIT 1`,
    { entity, id, baseUpdatedAt, userId, deviceId },
  );
}
