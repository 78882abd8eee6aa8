import { randomUUID } from 'node:crypto';

import { moveToEndOfChangeLog } from '../../db/changeLog.js';
import { ENTITY_TABLES } from '../../db/entityTables.js';
import { toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';

export const NOTIFIED_ENTITIES = ['document', 'event', 'expense_claim', 'process', 'task'];

/** The title is read from the target on each request, so a notification stores none of its content. */
const TITLE_CASES = NOTIFIED_ENTITIES.map(
  type =>
    `WHEN '${type}' THEN (SELECT title FROM ${ENTITY_TABLES[type]} WHERE sequence = target_sequence)`,
);

const NOTIFICATION_JSON = `json_object(
  'id', id, 'orgId', org_id, 'sequence', sequence, 'kind', kind, 'actorId', actor_id,
  'targetType', target_type, 'targetId', target_id,
  'targetTitle', CASE target_type ${TITLE_CASES.join(' ')} END, 'readAt', read_at,
  'isReadWatermark', ${toBooleanSql('is_read_watermark')}, 'createdAt', created_at,
  'updatedAt', updated_at)`;

const NOTIFICATION_LIST = {
  entity: 'notification',
  recordSql: NOTIFICATION_JSON,
  filters: { isUnread: { sql: '(notifications.read_at IS NULL) = @isUnread' } },
};

export function findNotification(database, id) {
  return database.getJson(`SELECT ${NOTIFICATION_JSON} FROM notifications WHERE id = @id`, { id });
}

export function listNotifications(database, user, query) {
  return listNewestFirst(database, user, NOTIFICATION_LIST, query);
}

export function isOtherUsersNotification({ database, userId }, id) {
  const sql = 'SELECT 1 FROM notifications WHERE id = @id AND recipient_id != @userId';
  return database.getValue(sql, { id, userId }) !== undefined;
}

/** Publishes each notification whose id `sql` yields to the change log, and returns their count. */
function publishNotifications({ database, orgId }, sql, parameters) {
  const ids = database.getValues(sql, parameters);
  for (const id of ids) moveToEndOfChangeLog(database, { orgId, entity: 'notification', id });
  return ids.length;
}

/** Does nothing if the recipient already has one with this target and `occurrenceKey`. */
export function insertNotification(context, notification) {
  const { orgId, userId, now } = context;
  publishNotifications(
    context,
    `INSERT INTO notifications (id, org_id, recipient_id, kind, actor_id, target_type, target_id,
       target_sequence, occurrence_key, created_at, updated_at)
     VALUES (@id, @orgId, @recipientId, @kind, @userId, @targetType, @targetId,
       (SELECT sequence FROM ${ENTITY_TABLES[notification.targetType]} WHERE id = @targetId),
       @occurrenceKey, @now, @now)
     ON CONFLICT (target_id, recipient_id, occurrence_key) DO NOTHING RETURNING id`,
    { ...notification, id: randomUUID(), orgId, userId, now },
  );
}

/** Deletes the target's notifications: all, or those with `kind` or `occurrenceKey`. */
export function deleteNotifications(context, filter) {
  publishNotifications(
    context,
    `DELETE FROM notifications WHERE target_id = @targetId AND target_type = @targetType
       AND kind = coalesce(@kind, kind) AND occurrence_key = coalesce(@occurrenceKey, occurrence_key)
     RETURNING id`,
    { kind: null, occurrenceKey: null, ...filter },
  );
}

/**
 * Deletes up to `limit` notifications created before `cutoff`, and returns their count. It keeps
 * the kinds whose cause can still apply, because only the row prevents a second notification.
 */
export function deleteNotificationsBefore(context, { cutoff, limit }) {
  return publishNotifications(
    context,
    `DELETE FROM notifications WHERE sequence IN (
       SELECT sequence FROM notifications
       WHERE org_id = @orgId AND created_at < @cutoff AND kind NOT GLOB '*_overdue'
         AND kind NOT IN ('document_shared', 'event_invitation', 'mention')
       LIMIT @limit)
     RETURNING id`,
    { orgId: context.orgId, cutoff, limit },
  );
}

/** Makes each device gain or drop the target's notifications with its next pull. */
export function republishNotifications(context, target) {
  publishNotifications(
    context,
    'SELECT id FROM notifications WHERE target_id = @targetId AND target_type = @targetType',
    target,
  );
}

function markReadWhere(context, conditionSql, parameters) {
  publishNotifications(
    context,
    `UPDATE notifications SET read_at = @now, updated_at = @now
     WHERE recipient_id = @userId AND read_at IS NULL AND ${conditionSql} RETURNING id`,
    { ...parameters, userId: context.userId, now: context.now },
  );
}

/** An unknown `id` is no error: the notification can be deleted while the command is queued. */
export function markRead(context, id) {
  markReadWhere(context, 'id = @id', { id });
}

/** Marks `id` and all earlier ones, so that a queued command leaves later arrivals unread. */
export function markAllRead(context, id) {
  markReadWhere(
    context,
    'sequence <= (SELECT sequence FROM notifications WHERE id = @id AND recipient_id = @userId)',
    { id },
  );
  publishNotifications(
    context,
    `UPDATE notifications SET is_read_watermark = 1, updated_at = @now
     WHERE id = @id AND recipient_id = @userId RETURNING id`,
    { id, userId: context.userId, now: context.now },
  );
}

/** A user can act on a record from a list, without seeing its comments, so those stay unread. */
export function markTargetRead(context, targetId) {
  markReadWhere(context, "target_id = @targetId AND kind NOT IN ('comment', 'mention')", {
    targetId,
  });
}

/** Marks the target's requests and reminders read, except those of whoever must act on it now. */
export function markObsoleteRequestsRead(context, { targetType, targetId, responsibleUserId }) {
  publishNotifications(
    context,
    `UPDATE notifications SET read_at = @now, updated_at = @now
     WHERE target_id = @targetId AND target_type = @targetType
       AND recipient_id IS NOT @responsibleUserId AND read_at IS NULL
       AND (kind GLOB '*_assigned' OR kind GLOB '*_due_soon' OR kind GLOB '*_overdue')
     RETURNING id`,
    { targetType, targetId, responsibleUserId, now: context.now },
  );
}
