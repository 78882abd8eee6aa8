import { findAccount } from './accounts.js';
import { verifyPassword } from './passwords.js';
import { generateToken, hashToken } from './randomTokens.js';
import { revokeSession, startSession } from './tokens.js';

export const CLIENT_ID = 'parafa-mobile';
const CODE_LIFETIME_SECONDS = 60;

function insertCode(database, { userId, redirectUri, codeChallenge }, now) {
  const { token, tokenHash, expiresAt } = generateToken(now, CODE_LIFETIME_SECONDS);
  database.execute(
    `INSERT INTO authorization_codes (code_hash, user_id, redirect_uri, code_challenge, expires_at)
     VALUES (@tokenHash, @userId, @redirectUri, @codeChallenge, @expiresAt)`,
    { tokenHash, userId, redirectUri, codeChallenge, expiresAt },
  );
  return token;
}

/** Returns a one-time code, or null for a wrong workspace, e-mail or password. */
export async function issueAuthorizationCode({ database, clock }, credentials, grant) {
  const account = findAccount(database, credentials);
  if (!(await verifyPassword(account?.passwordHash, credentials.password))) return null;

  return database.runTransaction(() => {
    // The password may have changed, or the user been deactivated, during the verification.
    if (findAccount(database, credentials)?.passwordHash !== account.passwordHash) return null;
    return insertCode(database, { ...grant, userId: account.id }, clock.now());
  });
}

/** Returns a token pair, or null. A second exchange revokes the session that the first started. */
export function exchangeAuthorizationCode(database, grant, now) {
  const { code, redirectUri, codeVerifier, deviceName } = grant;
  const codeHash = hashToken(code);
  const stored = database.getRow(
    `SELECT user_id AS userId, redirect_uri AS redirectUri, code_challenge AS codeChallenge,
       expires_at AS expiresAt, session_id AS sessionId
     FROM authorization_codes JOIN users ON users.id = user_id
     WHERE code_hash = @codeHash AND active`,
    { codeHash },
  );
  if (!stored) return null;
  if (stored.sessionId) {
    revokeSession(database, stored.sessionId);
    return null;
  }

  // PKCE's S256 is the same transformation as `hashToken`.
  const isValid =
    stored.expiresAt > now.toISOString() &&
    stored.redirectUri === redirectUri &&
    stored.codeChallenge === hashToken(codeVerifier);
  if (!isValid) {
    database.execute('DELETE FROM authorization_codes WHERE code_hash = @codeHash', { codeHash });
    return null;
  }

  const tokens = startSession(database, stored.userId, now, deviceName);
  database.execute(
    'UPDATE authorization_codes SET session_id = @sessionId WHERE code_hash = @codeHash',
    { sessionId: tokens.sessionId, codeHash },
  );
  return tokens;
}
