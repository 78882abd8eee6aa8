import { rateLimit } from 'express-rate-limit';

import { ProblemError } from '../../http/errors.js';
import { setRetryAfter } from '../../http/setRetryAfter.js';
import { FAILURE_WINDOW_MS, MAX_FAILURES_PER_ACCOUNT } from '../auth/pages/signInLimiters.js';

/** Counts, by user, the requests for which the route did not set `request.isCurrentPasswordValid`. */
export function createPasswordLimiter() {
  return rateLimit({
    windowMs: FAILURE_WINDOW_MS,
    limit: MAX_FAILURES_PER_ACCOUNT,
    keyGenerator: request => request.context.userId,
    skipSuccessfulRequests: true,
    requestWasSuccessful: request => request.isCurrentPasswordValid === true,
    legacyHeaders: false,
    handler(request, response, next) {
      setRetryAfter(request, response);
      const detail = `currentPassword was wrong ${MAX_FAILURES_PER_ACCOUNT} times`;
      next(new ProblemError('rate_limited', detail));
    },
  });
}
