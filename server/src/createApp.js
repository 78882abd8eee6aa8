import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { createAuthenticator } from './http/authenticate.js';
import { createRequestValidator } from './http/createRequestValidator.js';
import { handleError } from './http/handleError.js';
import { commentRoutes } from './modules/comments/routes.js';
import { companyRoutes } from './modules/companies/routes.js';
import { documentRoutes } from './modules/documents/routes.js';
import { organisationRoutes } from './modules/organisations/routes.js';
import { syncRoutes } from './modules/sync/routes.js';
import { templateRoutes } from './modules/templates/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { workflowRoutes } from './modules/workflow/routes.js';

export function createApp(dependencies) {
  const { database, config, middleware } = dependencies;
  const app = express();
  app.set('etag', false);

  for (const handler of middleware) app.use(handler);
  app.use(helmet(), compression());

  app.get('/health', (_request, response) => {
    database.getValue('SELECT 1');
    response.json({ status: 'ok' });
  });

  app.use(createAuthenticator(dependencies));
  app.use(express.json({ limit: '1mb' }), createRequestValidator(config));
  app.use(
    syncRoutes,
    documentRoutes,
    workflowRoutes,
    commentRoutes,
    companyRoutes,
    templateRoutes,
    userRoutes,
    organisationRoutes,
  );

  app.use(handleError);
  return app;
}
