import express from 'express';
import { contentSecurityPolicy } from 'helmet';

import { sendNotice } from './sendPage.js';

/** A private-use scheme, such as the app's, has no origin. */
function toCspSource(redirectUri) {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

export function createPageMiddleware({ redirectUris }) {
  const directives = {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    // Browsers apply `form-action` to the redirect that follows a submission too.
    formAction: ["'self'", ...new Set(redirectUris.map(toCspSource))],
  };
  return [contentSecurityPolicy({ useDefaults: false, directives }), express.urlencoded()];
}

export function handlePageError(error, request, response, _next) {
  if (error.status >= 400 && error.status < 500) {
    sendNotice(request, response.status(error.status), 'invalidRequest');
    return;
  }
  response.err = error;
  sendNotice(request, response.status(500), 'serverError');
}
