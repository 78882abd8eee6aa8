import { randomUUID } from 'node:crypto';

import { generateToken, hashToken } from './randomTokens.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;

function issueTokenPair(database, { sessionId, predecessorHash }, now) {
  const access = generateToken(now, ACCESS_TOKEN_LIFETIME_SECONDS);
  const refresh = generateToken(now, REFRESH_TOKEN_LIFETIME_SECONDS);
  database.execute(
    'INSERT INTO access_tokens (token_hash, session_id, expires_at) VALUES (@tokenHash, @sessionId, @expiresAt)',
    { ...access, sessionId },
  );
  database.execute(
    `INSERT INTO refresh_tokens (token_hash, session_id, predecessor_hash, expires_at)
     VALUES (@tokenHash, @sessionId, @predecessorHash, @expiresAt)`,
    { ...refresh, sessionId, predecessorHash },
  );
  return { sessionId, accessToken: access.token, refreshToken: refresh.token };
}

/** The body of RFC 6749, section 5.1. */
export function toTokenResponse({ accessToken, refreshToken }) {
  return {
    access_token: accessToken,
    token_type: 'Bearer',
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    refresh_token: refreshToken,
  };
}

export function startSession(database, userId, now, deviceName = null) {
  const sessionId = randomUUID();
  database.execute(
    `INSERT INTO sessions (id, auth_subject, device_name, created_at)
     SELECT @sessionId, auth_subject, @deviceName, @now FROM users WHERE id = @userId`,
    { sessionId, userId, deviceName, now: now.toISOString() },
  );
  return issueTokenPair(database, { sessionId, predecessorHash: null }, now);
}

export function revokeSession(database, sessionId) {
  database.execute('DELETE FROM sessions WHERE id = @sessionId', { sessionId });
}

/** @param {string} token A refresh token or an access token. */
export function revokeSessionByToken(database, token) {
  database.execute(
    `DELETE FROM sessions WHERE id IN (
       SELECT session_id FROM refresh_tokens WHERE token_hash = @tokenHash
       UNION ALL SELECT session_id FROM access_tokens WHERE token_hash = @tokenHash)`,
    { tokenHash: hashToken(token) },
  );
}

/** Signs the user out everywhere, and voids their authorization codes and activation link. */
export function revokeUserTokens(database, userId) {
  database.execute(
    'DELETE FROM sessions WHERE auth_subject = (SELECT auth_subject FROM users WHERE id = @userId)',
    { userId },
  );
  database.execute('DELETE FROM authorization_codes WHERE user_id = @userId', { userId });
  database.execute('DELETE FROM activation_tokens WHERE user_id = @userId', { userId });
}

/**
 * Returns a new token pair, or null. A refresh token works until one of its successors is used, so
 * a client whose response was lost can repeat the request. Any later use revokes the session.
 */
export function rotateRefreshToken(database, refreshToken, now) {
  const tokenHash = hashToken(refreshToken);
  const stored = database.getRow(
    `SELECT session_id AS sessionId, predecessor_hash AS predecessorHash,
       last_used_refresh_hash AS lastUsedHash
     FROM refresh_tokens
     JOIN sessions ON sessions.id = session_id
     JOIN users USING (auth_subject)
     WHERE token_hash = @tokenHash AND expires_at > @now AND active`,
    { tokenHash, now: now.toISOString() },
  );
  if (!stored) return null;

  const { sessionId, predecessorHash, lastUsedHash } = stored;
  const isFirstUse = predecessorHash === lastUsedHash;
  const isRetry = tokenHash === lastUsedHash;
  if (!isFirstUse && !isRetry) {
    revokeSession(database, sessionId);
    return null;
  }

  database.execute(
    'UPDATE sessions SET last_used_refresh_hash = @tokenHash, refreshed_at = @now WHERE id = @sessionId',
    { tokenHash, sessionId, now: now.toISOString() },
  );
  return issueTokenPair(database, { sessionId, predecessorHash: tokenHash }, now);
}

export function findUserByAccessToken(database, accessToken, now) {
  return database.getRow(
    `SELECT users.id, org_id AS orgId, role, manager_id AS managerId, access_version AS accessVersion,
       can_manage_finance AS canManageFinance, session_id AS sessionId, expires_at AS tokenExpiresAt
     FROM access_tokens
     JOIN sessions ON sessions.id = session_id
     JOIN users USING (auth_subject)
     WHERE token_hash = @tokenHash AND expires_at > @now AND active`,
    { tokenHash: hashToken(accessToken), now: now.toISOString() },
  );
}
