import { addSeconds } from 'date-fns/addSeconds';
import { createHash, randomBytes } from 'node:crypto';

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** The client gets `token`. The database stores only `tokenHash` and `expiresAt`. */
export function generateToken(now, lifetimeSeconds) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addSeconds(now, lifetimeSeconds).toISOString();
  return { token, tokenHash: hashToken(token), expiresAt };
}
