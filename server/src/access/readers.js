/**
 * A user, a group, or whoever manages `managedUserId`. An empty string stands for none, since both
 * fields are part of a primary key.
 *
 * @typedef {{ readerId: string, managedUserId: string }} Reader
 */

export function getEveryoneId(orgId) {
  return `everyone:${orgId}`;
}

export function getAdminsId(orgId) {
  return `admins:${orgId}`;
}

export function getFinanceId(orgId) {
  return `finance:${orgId}`;
}

/** Skips empty entries, so that a rule can list an optional user or group. */
export function toReaders(readerIds) {
  return readerIds.filter(Boolean).map(readerId => ({ readerId, managedUserId: '' }));
}

/** A user without a manager still gets a row, which `replaceManagerReader` fills in later. */
export function getManagerReader(database, userId) {
  const managerId = database.getValue('SELECT manager_id FROM users WHERE id = @userId', {
    userId,
  });
  return { readerId: managerId ?? '', managedUserId: userId };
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
    everyoneId: getEveryoneId(user.orgId),
    adminsId: user.role === 'admin' ? getAdminsId(user.orgId) : null,
    financeId: user.canManageFinance ? getFinanceId(user.orgId) : null,
  };
}
