import { MAX_NAME_LENGTH } from '@parafa/domain/limits';
import express, { Router } from 'express';

import { CLIENT_ID, exchangeAuthorizationCode } from './authorizationCodes.js';
import { readParameter } from './readParameter.js';
import { revokeSessionByToken, rotateRefreshToken, toTokenResponse } from './tokens.js';
import { ProblemError } from '../../http/errors.js';

function getRequiredParameter(body, name) {
  const value = readParameter(body, name);
  if (!value) throw new ProblemError('invalid_request', `${name} is missing or not a string`);
  return value;
}

function assertKnownClient(clientId) {
  if (clientId !== CLIENT_ID) {
    throw new ProblemError('invalid_client', `client_id=${clientId} is not registered`);
  }
}

/** The transaction commits before the error is thrown, because a rejection can revoke a session. */
function runGrant(database, grantTokens, errorDescription) {
  const tokens = database.runTransaction(grantTokens);
  if (!tokens) throw new ProblemError('invalid_grant', errorDescription);
  return toTokenResponse(tokens);
}

function grantByCode({ database, clock }, body) {
  assertKnownClient(getRequiredParameter(body, 'client_id'));
  const grant = {
    code: getRequiredParameter(body, 'code'),
    redirectUri: getRequiredParameter(body, 'redirect_uri'),
    codeVerifier: getRequiredParameter(body, 'code_verifier'),
    deviceName: readParameter(body, 'device_name').trim().slice(0, MAX_NAME_LENGTH) || null,
  };
  return runGrant(
    database,
    () => exchangeAuthorizationCode(database, grant, clock.now()),
    'code is unknown, expired or used, or does not match redirect_uri and code_verifier',
  );
}

function grantByRefreshToken({ database, clock }, body) {
  assertKnownClient(readParameter(body, 'client_id') || CLIENT_ID);
  const refreshToken = getRequiredParameter(body, 'refresh_token');
  return runGrant(
    database,
    () => rotateRefreshToken(database, refreshToken, clock.now()),
    'refresh_token is unknown, expired or revoked',
  );
}

function grantByType(dependencies, body) {
  const grantType = getRequiredParameter(body, 'grant_type');
  if (grantType === 'authorization_code') return grantByCode(dependencies, body);
  if (grantType === 'refresh_token') return grantByRefreshToken(dependencies, body);
  throw new ProblemError('unsupported_grant_type', `grant_type=${grantType} is not supported`);
}

/** Sends a client error in the form of RFC 6749, section 5.2. */
function handleOAuthError(error, _request, response, next) {
  const isBodyError = error.status >= 400 && error.status < 500;
  if (!isBodyError && !(error instanceof ProblemError)) return next(error);

  const { status, code, detail } = isBodyError
    ? new ProblemError('invalid_request', `the body cannot be parsed (${error.type})`).problem
    : error.problem;
  response.status(status).json({ error: code, error_description: detail, code });
}

export function createTokenRoutes(dependencies) {
  const router = Router();
  const parseBody = [express.urlencoded(), express.json()];

  router.post('/token', parseBody, ({ body }, response) => {
    response.json(grantByType(dependencies, body));
  });
  router.post('/refresh', parseBody, ({ body }, response) => {
    response.json(grantByRefreshToken(dependencies, body));
  });
  // RFC 7009: an unknown token is a success too.
  router.post('/revoke', parseBody, ({ body }, response) => {
    revokeSessionByToken(dependencies.database, getRequiredParameter(body, 'token'));
    response.json({});
  });

  router.use(handleOAuthError);
  return router;
}
