/** The user's sessions that can still be refreshed: the current one, then the most recently used. */
export function listSessions({ database, user, now }) {
  const rows = database.getRows(
    `SELECT sessions.id, device_name AS deviceName, sessions.created_at AS signedInAt,
       coalesce(refreshed_at, sessions.created_at) AS lastUsedAt, sessions.id = @sessionId AS isCurrent
     FROM users JOIN sessions USING (auth_subject)
     WHERE users.id = @userId
       AND EXISTS (SELECT 1 FROM refresh_tokens WHERE session_id = sessions.id AND expires_at > @now)
     ORDER BY isCurrent DESC, lastUsedAt DESC`,
    { userId: user.id, sessionId: user.sessionId, now },
  );
  return rows.map(row => ({ ...row, isCurrent: Boolean(row.isCurrent) }));
}

/** Undefined once the session has been revoked. */
export function findCurrentSession({ database, user }) {
  return database.getRow(
    `SELECT device_name AS deviceName, password_hash AS passwordHash
     FROM sessions JOIN users USING (auth_subject) WHERE sessions.id = @sessionId`,
    { sessionId: user.sessionId },
  );
}

export function revokeOwnSession({ database, userId }, sessionId) {
  database.execute(
    `DELETE FROM sessions
     WHERE id = @sessionId AND auth_subject = (SELECT auth_subject FROM users WHERE id = @userId)`,
    { userId, sessionId },
  );
}

export function revokeOtherSessions({ database, user }) {
  database.execute(
    `DELETE FROM sessions
     WHERE id != @sessionId AND auth_subject = (SELECT auth_subject FROM users WHERE id = @userId)`,
    { userId: user.id, sessionId: user.sessionId },
  );
}
