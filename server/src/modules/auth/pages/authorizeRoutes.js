import { normalizeWorkspace } from '@parafa/domain/organisations';
import { Router } from 'express';

import { readCredentials, readPageParameter } from './pageParameters.js';
import { sendNotice, sendPage } from './sendPage.js';
import { CLIENT_ID, issueAuthorizationCode } from '../authorizationCodes.js';

const PARAMETER_NAMES = [
  'workspace',
  'response_type',
  'client_id',
  'redirect_uri',
  'state',
  'code_challenge',
  'code_challenge_method',
];

function readParameters(request) {
  return Object.fromEntries(PARAMETER_NAMES.map(name => [name, readPageParameter(request, name)]));
}

/** The error parameters of RFC 6749, section 4.1.2.1, or null for a valid request. */
function checkParameters(parameters) {
  const missingName = PARAMETER_NAMES.find(name => parameters[name].trim() === '');
  if (missingName) {
    return { error: 'invalid_request', error_description: `${missingName} is missing` };
  }
  if (parameters.response_type !== 'code') {
    return { error: 'unsupported_response_type', error_description: 'response_type must be code' };
  }
  if (parameters.code_challenge_method !== 'S256') {
    return { error: 'invalid_request', error_description: 'code_challenge_method must be S256' };
  }
  if (!/^[\w-]{43}$/.test(parameters.code_challenge)) {
    return {
      error: 'invalid_request',
      error_description: 'code_challenge must be an unpadded base64url SHA-256 digest',
    };
  }
  return null;
}

/**
 * The app signs in to any `workspace@host` with one redirect URI, so it has to learn which server
 * issued a code. Without TLS the server is local, and has several addresses.
 */
function getIssuer(request, { publicUrl }) {
  return publicUrl.startsWith('https:') ? publicUrl : `${request.protocol}://${request.host}`;
}

function redirectToClient(response, { redirect_uri: redirectUri, state }, result) {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries(result)) url.searchParams.set(name, value);
  if (state) url.searchParams.set('state', state);
  response.redirect(303, url.href);
}

function createRequestCheck({ redirectUris }) {
  return function checkAuthorizationRequest(request, response, next) {
    const parameters = readParameters(request);
    if (parameters.client_id !== CLIENT_ID || !redirectUris.includes(parameters.redirect_uri)) {
      return sendNotice(request, response.status(400), 'invalidRequest');
    }
    const error = checkParameters(parameters);
    return error ? redirectToClient(response, parameters, error) : next();
  };
}

/** The page is the same whether or not the workspace exists. */
function sendSignInPage(request, response, error) {
  const { workspace, email } = readCredentials(request);
  sendPage(request, response, 'signIn', {
    parameters: readParameters(request),
    workspace: normalizeWorkspace(workspace),
    email,
    error,
  });
}

export function createAuthorizeRoutes(dependencies, limiters) {
  const router = Router();
  const checkRequest = createRequestCheck(dependencies.config);

  router.get('/authorize', checkRequest, (request, response) => {
    sendSignInPage(request, response, null);
  });

  router.post('/authorize', checkRequest, limiters.middleware, async (request, response) => {
    if (request.isRateLimited) return sendSignInPage(request, response.status(429), 'rate_limited');

    const parameters = readParameters(request);
    const code = await issueAuthorizationCode(dependencies, readCredentials(request), {
      redirectUri: parameters.redirect_uri,
      codeChallenge: parameters.code_challenge,
    });
    if (!code) return sendSignInPage(request, response.status(401), 'wrong_credentials');
    redirectToClient(response, parameters, { code, iss: getIssuer(request, dependencies.config) });
  });
  return router;
}
