import { isAdmin } from '@parafa/domain/users';

import { assertPermitted } from './errors.js';

export function requireAdmin(request, _response, next) {
  assertPermitted(
    isAdmin(request.context.user),
    `${request.method} ${request.path} without the admin role`,
  );
  next();
}
