import { getUserSearchValues, isAdmin } from '@parafa/domain/users';
import { randomUUID } from 'node:crypto';

import { listNewestFirst } from '../../db/pages.js';
import { updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_USER = `
  SELECT id, org_id AS orgId, auth_subject AS authSubject, email, display_name AS displayName, role,
    manager_id AS managerId, can_manage_finance AS canManageFinance, active, absence,
    password_hash IS NOT NULL AS isActivated, created_at AS createdAt, updated_at AS updatedAt
  FROM users`;

function parseAbsence(row) {
  return { ...row, absence: JSON.parse(row.absence) };
}

function toUser(row) {
  return {
    ...parseAbsence(row),
    canManageFinance: Boolean(row.canManageFinance),
    active: Boolean(row.active),
    isActivated: Boolean(row.isActivated),
  };
}

/** Account details are for the user and for admins. */
function hideAccountDetails(user, reader) {
  if (isAdmin(reader) || reader.id === user.id) return user;
  const { authSubject, email, isActivated, ...profile } = user;
  return profile;
}

export function findUser(database, id) {
  const row = database.getRow(`${SELECT_USER} WHERE id = @id`, { id });
  return row && toUser(row);
}

export function findUserFor(database, id, reader) {
  return hideAccountDetails(findUser(database, id), reader);
}

export function listUsers(database, reader, query) {
  const toRecord = row => hideAccountDetails(toUser(row), reader);
  return listNewestFirst(
    database,
    reader,
    { entity: 'user', selectSql: SELECT_USER, toRecord, filters: {} },
    query,
  );
}

/** In the order that they were created, as `@parafa/domain/assignees` expects. */
export function listActiveUsers(database, orgId) {
  const rows = database.getRows(
    `SELECT id, role, manager_id AS managerId, can_manage_finance AS canManageFinance, absence
     FROM users WHERE org_id = @orgId AND active ORDER BY sequence`,
    { orgId },
  );
  return rows.map(parseAbsence);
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
