import { startSession } from '../../src/modules/auth/tokens.js';

export function createAccessToken({ database, clock }, user) {
  return startSession(database, user.id, clock.now()).accessToken;
}
