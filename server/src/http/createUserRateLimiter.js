import { rateLimit } from 'express-rate-limit';

import { ProblemError } from './errors.js';
import { setRetryAfter } from './setRetryAfter.js';

/** Counts by user rather than by address, because an office shares one address. */
export function createUserRateLimiter({ rateLimitPerMinute }) {
  return rateLimit({
    windowMs: 60_000,
    limit: rateLimitPerMinute,
    keyGenerator: request => request.context.userId,
    legacyHeaders: false,
    handler(request, response, next) {
      setRetryAfter(request, response);
      const detail = `the user exceeded RATE_LIMIT_PER_MINUTE=${rateLimitPerMinute}`;
      next(new ProblemError('rate_limited', detail));
    },
  });
}
