import { findAccountByActivationToken } from './accounts.js';
import { hashPassword, setPasswordHash } from './passwords.js';
import { generateToken } from './randomTokens.js';
import { createContext } from '../../records/createContext.js';
import { logWrite } from '../../records/logWrite.js';

const ACTIVATION_TOKEN_LIFETIME_SECONDS = 72 * 60 * 60;

/** Replaces the user's previous link. The current password works until the link is used. */
export function issueActivationUrl({ database, now, publicUrl }, userId) {
  const { token, tokenHash, expiresAt } = generateToken(now, ACTIVATION_TOKEN_LIFETIME_SECONDS);
  database.execute(
    `INSERT OR REPLACE INTO activation_tokens (user_id, token_hash, expires_at)
     VALUES (@userId, @tokenHash, @expiresAt)`,
    { userId, tokenHash, expiresAt },
  );
  return `${publicUrl}/auth/activate?token=${token}`;
}

/** Sets the password and uses up `token`. Returns false if the token is no longer valid. */
export async function activateAccount({ database, clock }, { token, password }) {
  const passwordHash = await hashPassword(password);

  return database.runTransaction(() => {
    const now = clock.now();
    const account = findAccountByActivationToken(database, token, now);
    if (!account) return false;

    setPasswordHash(database, account.id, passwordHash);
    logWrite(createContext({ database, user: account, now }), {
      entity: 'user',
      id: account.id,
      action: 'set_password',
    });
    return true;
  });
}
