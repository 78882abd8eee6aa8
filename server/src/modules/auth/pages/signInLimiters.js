import { normalizeWorkspace } from '@parafa/domain/organisations';
import { normalizeEmail } from '@parafa/domain/users';
import { rateLimit } from 'express-rate-limit';

import { readCredentials } from './pageParameters.js';
import { setRetryAfter } from '../../../http/setRetryAfter.js';
import { hashToken } from '../randomTokens.js';

export const MAX_FAILURES_PER_ACCOUNT = 10;
/** High enough for a whole office behind one address. */
export const MAX_FAILURES_PER_ADDRESS = 200;
export const FAILURE_WINDOW_MS = 15 * 60 * 1000;

/** Hashed, so that a long input does not occupy memory for the whole window. */
function getAccountKey({ workspace, email }) {
  return hashToken(`${normalizeWorkspace(workspace)} ${normalizeEmail(email)}`);
}

/** Counts failed sign-ins. Past a limit, it sets `request.isRateLimited` for the route to respond. */
export function createSignInLimiters() {
  const options = {
    windowMs: FAILURE_WINDOW_MS,
    skipSuccessfulRequests: true,
    legacyHeaders: false,
    // Without TRUST_PROXY, ignoring the forwarding headers is intended.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler(request, response, next) {
      request.isRateLimited = true;
      setRetryAfter(request, response);
      next();
    },
  };
  const addressLimiter = rateLimit({ ...options, limit: MAX_FAILURES_PER_ADDRESS });
  const accountLimiter = rateLimit({
    ...options,
    limit: MAX_FAILURES_PER_ACCOUNT,
    keyGenerator: request => getAccountKey(readCredentials(request)),
    // A blocked address must not be able to lock further accounts.
    skip: request => Boolean(request.isRateLimited),
  });
  return {
    middleware: [addressLimiter, accountLimiter],
    resetAccount: account => accountLimiter.resetKey(getAccountKey(account)),
  };
}
