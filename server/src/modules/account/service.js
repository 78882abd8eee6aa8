import { collectErrors } from '@parafa/domain/validation';

import { findCurrentSession } from './repository.js';
import { assertValid, ProblemError } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import {
  checkNewPassword,
  hashPassword,
  setPasswordHash,
  verifyPassword,
} from '../auth/passwords.js';
import { startSession } from '../auth/tokens.js';

export function verifyCurrentPassword(context, password) {
  return verifyPassword(findCurrentSession(context)?.passwordHash, password);
}

/** Revokes every token of the user, and returns the token pair of a new session for this device. */
export async function changePassword(context, { isCurrentPasswordValid, newPassword }) {
  const { database, userId, now } = context;
  assertValid(
    collectErrors({
      currentPassword: !isCurrentPasswordValid && 'wrong_password',
      newPassword: await checkNewPassword(newPassword),
    }),
  );
  const passwordHash = await hashPassword(newPassword);

  return database.runTransaction(() => {
    // Another password change or a deactivation can revoke the session during the hashing.
    const session = findCurrentSession(context);
    if (!session) throw new ProblemError('unauthorized', 'the session has been revoked');

    setPasswordHash(database, userId, passwordHash);
    logWrite(context, { entity: 'user', id: userId, action: 'set_password' });
    return startSession(database, userId, new Date(now), session.deviceName);
  });
}
