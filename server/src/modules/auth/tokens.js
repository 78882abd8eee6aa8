import { addSeconds } from 'date-fns/addSeconds';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

export function startSession(database, userId, now) {
  const sessionId = randomUUID();
  const accessToken = generateToken();
  database.execute(
    `INSERT INTO sessions (id, auth_subject, created_at)
     SELECT @sessionId, auth_subject, @now FROM users WHERE id = @userId`,
    { sessionId, userId, now: now.toISOString() },
  );
  database.execute(
    'INSERT INTO access_tokens (token_hash, session_id, expires_at) VALUES (@tokenHash, @sessionId, @expiresAt)',
    {
      tokenHash: hashToken(accessToken),
      sessionId,
      expiresAt: addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS).toISOString(),
    },
  );
  return { accessToken };
}

export function findUserByAccessToken(database, accessToken, now) {
  return database.getRow(
    `SELECT users.id, org_id AS orgId, role, manager_id AS managerId, access_version AS accessVersion,
       session_id AS sessionId, expires_at AS tokenExpiresAt
     FROM access_tokens
     JOIN sessions ON sessions.id = session_id
     JOIN users USING (auth_subject)
     WHERE token_hash = @tokenHash AND expires_at > @now AND active`,
    { tokenHash: hashToken(accessToken), now: now.toISOString() },
  );
}
