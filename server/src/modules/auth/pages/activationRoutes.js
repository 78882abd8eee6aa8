import { MIN_PASSWORD_LENGTH } from '@parafa/domain/limits';
import { Router } from 'express';

import { readPageParameter } from './pageParameters.js';
import { sendNotice, sendPage } from './sendPage.js';
import { findAccountByActivationToken } from '../accounts.js';
import { activateAccount } from '../activation.js';
import { checkNewPassword } from '../passwords.js';
import { readParameter } from '../readParameter.js';

function sendActivationPage(request, response, error) {
  const { token, account } = response.locals;
  sendPage(request, response, 'activate', {
    parameters: { token },
    email: account.email,
    organisationName: account.organisationName,
    isReset: account.passwordHash !== null,
    minPasswordLength: MIN_PASSWORD_LENGTH,
    error,
  });
}

export function createActivationRoutes(dependencies, limiters) {
  const { database, clock, config, changeEvents } = dependencies;
  const router = Router();

  function loadAccount(request, response, next) {
    const token = readPageParameter(request, 'token');
    const account = findAccountByActivationToken(database, token, clock.now());
    if (!account) return sendNotice(request, response.status(410), 'expiredLink');
    Object.assign(response.locals, { token, account });
    next();
  }

  // A GET leaves the link unused, because messengers fetch it for their previews.
  router.get('/activate', loadAccount, (request, response) => {
    sendActivationPage(request, response, null);
  });

  router.post('/activate', loadAccount, async (request, response) => {
    const { token, account } = response.locals;
    const password = readParameter(request.body, 'password');
    const error = await checkNewPassword(password);
    if (error) return sendActivationPage(request, response.status(422), error);

    const isActivated = await activateAccount(dependencies, { token, password });
    if (!isActivated) return sendNotice(request, response.status(410), 'expiredLink');

    limiters.resetAccount(account);
    changeEvents.emit('changed', account.orgId);
    sendPage(request, response, 'activated', {
      email: account.email,
      workspace: account.workspace,
      host: new URL(config.publicUrl).host,
    });
  });
  return router;
}
