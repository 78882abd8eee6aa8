import { Router } from 'express';

import { createPasswordLimiter } from './createPasswordLimiter.js';
import { listSessions, revokeOtherSessions, revokeOwnSession } from './repository.js';
import { changePassword, verifyCurrentPassword } from './service.js';
import { toTokenResponse } from '../auth/tokens.js';

/** Each write publishes a change, so that a connected device syncs and learns of its revocation. */
export function createAccountRoutes() {
  const router = Router();

  router.post('/account/password', createPasswordLimiter(), async (request, response) => {
    const { context, body } = request;
    request.isCurrentPasswordValid = await verifyCurrentPassword(context, body.currentPassword);
    const tokens = await changePassword(context, {
      isCurrentPasswordValid: request.isCurrentPasswordValid,
      newPassword: body.newPassword,
    });
    request.publishChange();
    response.json(toTokenResponse(tokens));
  });

  router.get('/account/sessions', ({ context }, response) => {
    response.json({ items: listSessions(context), nextCursor: null });
  });

  router.delete('/account/sessions', (request, response) => {
    revokeOtherSessions(request.context);
    request.publishChange();
    response.status(204).end();
  });

  router.delete('/account/sessions/:id', (request, response) => {
    revokeOwnSession(request.context, request.params.id);
    request.publishChange();
    response.status(204).end();
  });

  return router;
}
