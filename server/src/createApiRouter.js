import { Router } from 'express';

import { absenceRoutes } from './modules/absences/routes.js';
import { createAccountRoutes } from './modules/account/routes.js';
import { activityRoutes } from './modules/activities/routes.js';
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

/** Each module's router, under the first segment of its paths. */
export function createRoutersBySegment(dependencies) {
  const { config } = dependencies;
  return {
    account: createAccountRoutes(),
    activities: activityRoutes,
    bookings: bookingRoutes,
    comments: commentRoutes,
    companies: companyRoutes,
    contacts: contactRoutes,
    documents: documentRoutes,
    events: eventRoutes,
    'expense-categories': expenseCategoryRoutes,
    expenses: claimRoutes,
    exports: createExportRoutes(config),
    files: createFileRoutes(config),
    history: historyRoutes,
    imports: createImportRoutes(dependencies),
    invoices: createInvoiceRoutes(config),
    'mileage-rates': mileageRateRoutes,
    notifications: notificationRoutes,
    opportunities: opportunityRoutes,
    organisation: organisationRoutes,
    products: productRoutes,
    reports: reportRoutes,
    resources: resourceRoutes,
    search: searchRoutes,
    steps: workflowRoutes,
    sync: syncRoutes,
    tasks: taskRoutes,
    team: teamRoutes,
    templates: templateRoutes,
    users: Router().use(userRoutes, absenceRoutes),
    versions: documentRoutes,
    workflow: workflowRoutes,
  };
}

/**
 * Hands a request straight to its module. In a list of routers, each one without a match would
 * defer the request to the next turn of the event loop, which is long on a busy server.
 */
export function createApiRouter(dependencies) {
  const routersBySegment = new Map(Object.entries(createRoutersBySegment(dependencies)));

  return function routeRequest(request, response, next) {
    const router = routersBySegment.get(request.path.split('/')[1].toLowerCase());
    if (router) router(request, response, next);
    else next();
  };
}
