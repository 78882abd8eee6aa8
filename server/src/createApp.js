import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { createAuthenticator } from './http/authenticate.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createUserRateLimiter } from './http/createUserRateLimiter.js';
import { forbidCaching } from './http/forbidCaching.js';
import { handleError } from './http/handleError.js';
import { absenceRoutes } from './modules/absences/routes.js';
import { createAccountRoutes } from './modules/account/routes.js';
import { activityRoutes } from './modules/activities/routes.js';
import { createAuthRoutes } from './modules/auth/routes.js';
import { bookingRoutes } from './modules/bookings/routes.js';
import { claimRoutes } from './modules/claims/routes.js';
import { commentRoutes } from './modules/comments/routes.js';
import { companyRoutes } from './modules/companies/routes.js';
import { contactRoutes } from './modules/contacts/routes.js';
import { documentRoutes } from './modules/documents/routes.js';
import { eventRoutes } from './modules/events/routes.js';
import { expenseCategoryRoutes } from './modules/expenseCategories/routes.js';
import { createExportRoutes } from './modules/exports/routes.js';
import { createFileRoutes } from './modules/files/routes.js';
import { historyRoutes } from './modules/history/routes.js';
import { createImportRoutes } from './modules/imports/routes.js';
import { createInvoiceRoutes } from './modules/invoices/routes.js';
import { mileageRateRoutes } from './modules/mileageRates/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { opportunityRoutes } from './modules/opportunities/routes.js';
import { organisationRoutes } from './modules/organisations/routes.js';
import { productRoutes } from './modules/products/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { resourceRoutes } from './modules/resources/routes.js';
import { searchRoutes } from './modules/search/routes.js';
import { syncRoutes } from './modules/sync/routes.js';
import { taskRoutes } from './modules/tasks/routes.js';
import { teamRoutes } from './modules/team/routes.js';
import { templateRoutes } from './modules/templates/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { workflowRoutes } from './modules/workflow/routes.js';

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
  app.use(
    syncRoutes,
    searchRoutes,
    historyRoutes,
    documentRoutes,
    createExportRoutes(config),
    createFileRoutes(config),
    createImportRoutes(dependencies),
    createInvoiceRoutes(config),
    workflowRoutes,
    bookingRoutes,
    claimRoutes,
    commentRoutes,
    companyRoutes,
    eventRoutes,
    reportRoutes,
    resourceRoutes,
    expenseCategoryRoutes,
    mileageRateRoutes,
    taskRoutes,
    teamRoutes,
    contactRoutes,
    opportunityRoutes,
    activityRoutes,
    productRoutes,
    templateRoutes,
    createAccountRoutes(),
    userRoutes,
    absenceRoutes,
    notificationRoutes,
    organisationRoutes,
  );

  app.use(handleError);
  return app;
}
