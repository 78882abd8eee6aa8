import { addMilliseconds } from '@parafa/domain/periods';

import { refreshReaders, removeReaders } from '../access/readerIndex.js';
import { insertAuditEvent } from '../db/auditLog.js';
import { moveToEndOfChangeLog } from '../db/changeLog.js';
import { ENTITY_TABLES } from '../db/entityTables.js';
import { deleteNotificationsOfRecord, notifyOfWrite } from '../modules/notifications/service.js';

/** `updatedAt` rises with every write, even within one millisecond or after the clock is set back. */
function advanceUpdatedAt({ database, now }, entity, id) {
  const table = ENTITY_TABLES[entity];
  const previous = database.getValue(`SELECT updated_at FROM ${table} WHERE id = @id`, { id });
  const updatedAt = previous >= now ? addMilliseconds(previous, 1) : now;
  database.execute(`UPDATE ${table} SET updated_at = @updatedAt WHERE id = @id`, { id, updatedAt });
  return updatedAt;
}

function appendToLogs(context, { entity, id, action, fields = {} }) {
  const { database, orgId, userId, deviceId, now } = context;
  const updatedAt = advanceUpdatedAt(context, entity, id);
  insertAuditEvent(database, {
    orgId,
    entity,
    id,
    action,
    fields,
    userId,
    deviceId,
    occurredAt: now,
    updatedAt,
  });
  moveToEndOfChangeLog(database, { orgId, entity, id });
}

/**
 * Ends every write to a record or its child rows: sets `updatedAt`, adds the audit event, moves the
 * record to the end of the change log, recomputes its readers and raises its notifications.
 *
 * @param {{ entity: string, id: string, action: string, fields?: object }} write `fields` holds the new values.
 */
export function logWrite(context, write) {
  appendToLogs(context, write);
  refreshReaders(context.database, { orgId: context.orgId, entity: write.entity, id: write.id });
  notifyOfWrite(context, write);
}

/** Call it before deleting the record's row. */
export function logDeletion(context, { entity, id }) {
  appendToLogs(context, { entity, id, action: 'delete' });
  removeReaders(context.database, { entity, id });
  deleteNotificationsOfRecord(context, { entity, id });
}
