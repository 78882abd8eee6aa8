import { getUserSearchValues } from '@parafa/domain/users';
import { randomUUID } from 'node:crypto';

import { toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { updateSearchIndex } from '../../db/searchIndex.js';

const USER_JSON = `json_object(
  'id', id, 'orgId', org_id, 'authSubject', auth_subject, 'email', email,
  'displayName', display_name, 'role', role, 'managerId', manager_id,
  'canManageFinance', ${toBooleanSql('can_manage_finance')}, 'active', ${toBooleanSql('active')},
  'absence', json(absence), 'isActivated', ${toBooleanSql('password_hash IS NOT NULL')},
  'sequence', sequence, 'createdAt', created_at, 'updatedAt', updated_at)`;

/** Account details are for the user and for admins. It takes the reader's `accessParameters`. */
const VISIBLE_USER_JSON = `iif(id = @userId OR @adminsId IS NOT NULL, ${USER_JSON},
  json_remove(${USER_JSON}, '$.authSubject', '$.email', '$.isActivated'))`;

const USER_LIST = { entity: 'user', recordSql: VISIBLE_USER_JSON, filters: {} };

export function findUser(database, id) {
  return database.getJson(`SELECT ${USER_JSON} FROM users WHERE id = @id`, { id });
}

export function findUserFor(database, id, reader) {
  const sql = `SELECT ${VISIBLE_USER_JSON} FROM users WHERE id = @id`;
  return database.getJson(sql, { ...reader.accessParameters, id });
}

export function listUsers(database, reader, query) {
  return listNewestFirst(database, reader, USER_LIST, query);
}

/** In the order that they were created, as `@parafa/domain/assignees` expects. */
export function listActiveUsers(database, orgId) {
  return database.getJson(
    `SELECT json_group_array(json_object(
       'id', id, 'role', role, 'managerId', manager_id,
       'canManageFinance', ${toBooleanSql('can_manage_finance')}, 'absence', json(absence)
     ) ORDER BY sequence)
     FROM users WHERE org_id = @orgId AND active`,
    { orgId },
  );
}

export function findUserIdByEmail(database, { orgId, email }) {
  return database.getValue('SELECT id FROM users WHERE org_id = @orgId AND email = @email', {
    orgId,
    email,
  });
}

export function updateUserRow(database, user) {
  database.execute(
    `UPDATE users SET email = @email, display_name = @displayName, role = @role, manager_id = @managerId,
       can_manage_finance = @canManageFinance, active = @active
     WHERE id = @id`,
    { ...user, canManageFinance: Number(user.canManageFinance), active: Number(user.active) },
  );
  updateSearchIndex(database, { entity: 'user', id: user.id }, getUserSearchValues(user));
}

export function incrementAccessVersion(database, id) {
  database.execute('UPDATE users SET access_version = access_version + 1 WHERE id = @id', { id });
}

export function insertUser(database, user) {
  database.execute(
    `INSERT INTO users (id, org_id, auth_subject, email, display_name, role, manager_id,
       can_manage_finance, active, created_at)
     VALUES (@id, @orgId, @authSubject, @email, @displayName, @role, @managerId,
       @canManageFinance, 1, @createdAt)`,
    { ...user, canManageFinance: user.canManageFinance ? 1 : 0, authSubject: randomUUID() },
  );
  updateSearchIndex(database, { entity: 'user', id: user.id }, getUserSearchValues(user));
}
