import { READER_RULES } from './readerRules.js';
import { ENTITY_TABLES } from '../db/entityTables.js';

export function isRestricted(entity) {
  return entity in READER_RULES;
}

function getReaderCondition(entitySql, sequenceSql) {
  return `EXISTS (
    SELECT 1 FROM record_readers
    WHERE reader_id IN (@userId, @everyoneId, @adminsId, @financeId)
      AND record_readers.entity = ${entitySql} AND record_sequence = ${sequenceSql})`;
}

/** Its recipient reads a notification only while they may read its target. */
const NOTIFICATION_PREDICATE = `notifications.recipient_id = @userId
  AND ${getReaderCondition('notifications.target_type', 'notifications.target_sequence')}`;

/** The SQL condition on the entity's table that every read uses. It takes `user.accessParameters`. */
export function getAccessPredicate(entity) {
  if (entity === 'notification') return NOTIFICATION_PREDICATE;

  const table = ENTITY_TABLES[entity];
  const orgCondition = `${table}.org_id = @orgId`;
  if (!isRestricted(entity)) return orgCondition;

  return `${orgCondition} AND ${getReaderCondition(`'${entity}'`, `${table}.sequence`)}`;
}

export function canRead(database, user, { entity, id }) {
  const sql = `SELECT 1 FROM ${ENTITY_TABLES[entity]} WHERE id = @id AND ${getAccessPredicate(entity)}`;
  return database.getValue(sql, { ...user.accessParameters, id }) !== undefined;
}
