import { ProblemError } from './errors.js';
import { findUserByAccessToken } from '../modules/auth/tokens.js';
import { createContext } from '../records/createContext.js';

/**
 * Sets `request.context`. The organisation comes from the token, never from the request. A write
 * calls `request.loadContext` again, since its user can be deactivated or demoted while it waits.
 */
export function createAuthenticator({ database, clock, changeEvents }) {
  return function authenticateRequest(request, _response, next) {
    const [, accessToken] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    const now = clock.now();

    request.loadContext = () => {
      const user = accessToken && findUserByAccessToken(database, accessToken, now);
      if (!user) {
        throw new ProblemError(
          'unauthorized',
          'the Authorization header has no valid access token',
        );
      }
      return createContext({ database, user, now, deviceId: request.get('X-Device-Id') });
    };
    request.context = request.loadContext();
    request.publishChange = () => changeEvents.emit('changed', request.context.orgId);
    next();
  };
}
