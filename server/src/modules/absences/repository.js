export function saveAbsence(database, id, absence) {
  database.execute('UPDATE users SET absence = @absence WHERE id = @id', {
    id,
    absence: absence && JSON.stringify(absence),
  });
}

/** The organisation's current and future absences, as `{ id, absence }`. */
export function listUsersWithAbsence(database, orgId) {
  const sql = 'SELECT id, absence FROM users WHERE org_id = @orgId AND absence IS NOT NULL';
  return database
    .getRows(sql, { orgId })
    .map(({ id, absence }) => ({ id, absence: JSON.parse(absence) }));
}

const ABSENT_USER_IDS = `SELECT id FROM users
  WHERE org_id = @orgId AND absence IS NOT NULL AND absence ->> 'isActive'`;

export function isUserAbsent(database, id) {
  return database.getValue("SELECT absence ->> 'isActive' FROM users WHERE id = @id", { id }) === 1;
}

/** The processes and claims that wait for an absent user or for a substitute, as `{ entity, id }`. */
export function listWorkOfAbsentUsers(database, orgId) {
  return database.getRows(
    `SELECT 'process' AS entity, process_id AS id FROM steps
     WHERE org_id = @orgId AND status = 'active'
       AND (absent_user_id IS NOT NULL OR assignee_id IN (${ABSENT_USER_IDS}))
     UNION ALL
     SELECT 'expense_claim' AS entity, id FROM expense_claims
     WHERE org_id = @orgId AND status = 'submitted'
       AND (absent_user_id IS NOT NULL OR approver_id IN (${ABSENT_USER_IDS}))`,
    { orgId },
  );
}
