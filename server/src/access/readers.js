function getGroupId(group, orgId) {
  return `${group}:${orgId}`;
}

/**
 * The `record_readers` columns of a domain `Reader`. An empty string stands for none, since both are
 * part of a primary key. A user without a manager still gets a row, which `replaceManagerReader`
 * fills in later.
 */
export function toReaderRow(database, orgId, { userId, managedUserId, group }) {
  if (!managedUserId) return { readerId: userId ?? getGroupId(group, orgId), managedUserId: '' };

  const managerId = database.getValue('SELECT manager_id FROM users WHERE id = @managedUserId', {
    managedUserId,
  });
  return { readerId: managerId ?? '', managedUserId };
}

/** Hands the records that are read as `userId`'s manager to the new manager. */
export function replaceManagerReader(database, { userId, previousManagerId, managerId }) {
  database.execute(
    `UPDATE record_readers SET reader_id = @readerId
     WHERE reader_id = @previousReaderId AND managed_user_id = @userId`,
    { userId, previousReaderId: previousManagerId ?? '', readerId: managerId ?? '' },
  );
}

/** The values that an access predicate reads. */
export function getAccessParameters(user) {
  return {
    orgId: user.orgId,
    userId: user.id,
    everyoneId: getGroupId('everyone', user.orgId),
    adminsId: user.role === 'admin' ? getGroupId('admins', user.orgId) : null,
    financeId: user.canManageFinance ? getGroupId('finance', user.orgId) : null,
  };
}
