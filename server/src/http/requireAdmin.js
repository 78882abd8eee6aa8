import { isAdmin } from '@parafa/domain/users';

import { assertPermitted } from './errors.js';

/** Throws unless the request's user is still signed in and an admin. */
export function assertAdmin(request) {
  assertPermitted(
    isAdmin(request.loadContext().user),
    `${request.method} ${request.path} without the admin role`,
  );
}

/** For a route without an `Idempotency-Key`. A write to a record uses `restrictToAdmins`. */
export function requireAdmin(request, _response, next) {
  assertAdmin(request);
  next();
}
