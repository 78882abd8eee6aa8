import { isAdmin } from '@parafa/domain/users';

import { assertPermitted } from './errors.js';

/** For a route without an `Idempotency-Key`. A write to a record uses `restrictToAdmins`. */
export function requireAdmin(request, _response, next) {
  assertPermitted(
    isAdmin(request.context.user),
    `${request.method} ${request.path} without the admin role`,
  );
  next();
}
