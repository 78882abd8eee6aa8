import { READER_RULES } from './readerRules.js';
import { ENTITY_TABLES } from '../db/entityTables.js';

export function isRestricted(entity) {
  return entity in READER_RULES;
}

/** The SQL condition on the entity's table that every read uses. It takes `user.accessParameters`. */
export function getAccessPredicate(entity) {
  const table = ENTITY_TABLES[entity];
  const orgCondition = `${table}.org_id = @orgId`;
  if (!isRestricted(entity)) return orgCondition;

  return `${orgCondition} AND EXISTS (
    SELECT 1 FROM record_readers
    WHERE reader_id IN (@userId, @everyoneId, @adminsId)
      AND record_readers.entity = '${entity}' AND record_sequence = ${table}.sequence)`;
}

export function canRead(database, user, { entity, id }) {
  const sql = `SELECT 1 FROM ${ENTITY_TABLES[entity]} WHERE id = @id AND ${getAccessPredicate(entity)}`;
  return database.getValue(sql, { ...user.accessParameters, id }) !== undefined;
}
