import { rateLimit } from 'express-rate-limit';

import { ProblemError } from './errors.js';

export function setRetryAfter(request, response) {
  const remainingSeconds = Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000);
  response.set('Retry-After', String(Math.max(remainingSeconds, 1)));
}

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
