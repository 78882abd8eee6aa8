import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { createApiRouter } from './createApiRouter.js';
import { createAuthenticator } from './http/authenticate.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createUserRateLimiter } from './http/createUserRateLimiter.js';
import { forbidCaching } from './http/forbidCaching.js';
import { handleError } from './http/handleError.js';
import { createAuthRoutes } from './modules/auth/routes.js';

/** The API returns no active content. The hosted pages set a policy of their own. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
};

/** A smaller body fits in TCP's initial window, so compressing it would save no round trip. */
const COMPRESSION_OPTIONS = { threshold: '14kb', level: 1 };

export function createApp(dependencies) {
  const { database, config, logger, middleware, requestValidator } = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.trustProxy);
  app.locals.publicUrl = config.publicUrl;

  app.use(createRequestLogger(logger));
  for (const handler of middleware) app.use(handler);
  app.use(
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }),
    compression(COMPRESSION_OPTIONS),
  );

  app.get('/health', (_request, response) => {
    database.getValue('SELECT 1');
    response.json({ status: 'ok' });
  });

  app.use('/auth', createAuthRoutes(dependencies));

  app.use(forbidCaching, createAuthenticator(dependencies), createUserRateLimiter(config));
  app.use(express.json({ limit: '1mb' }), requestValidator);
  app.use(createApiRouter(dependencies));

  app.use(handleError);
  return app;
}
