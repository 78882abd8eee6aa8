import { absenceRoutes } from '../features/absences/routes';
import { accountRoutes } from '../features/account/routes';
import { adminRoutes } from '../features/admin/routes';
import { attachmentRoutes } from '../features/attachments/routes';
import { calendarRoutes } from '../features/calendar/routes';
import { crmRoutes } from '../features/crm/routes';
import { documentRoutes } from '../features/documents/routes';
import { expenseRoutes } from '../features/expenses/routes';
import { financeRoutes } from '../features/finance/routes';
import { historyRoutes } from '../features/history/routes';
import { importRoutes } from '../features/imports/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { productRoutes } from '../features/products/routes';
import { reportRoutes } from '../features/reports/routes';
import { resourceRoutes } from '../features/resources/routes';
import { searchRoutes } from '../features/search/routes';
import { settingsRoutes } from '../features/settings/routes';
import { taskRoutes } from '../features/tasks/routes';
import { teamRoutes } from '../features/team/routes';
import { templateRoutes } from '../features/templates/routes';
import { userRoutes } from '../features/users/routes';
import { workflowRoutes } from '../features/workflow/routes';

/**
 * A screen above the tabs.
 *
 * @typedef {object} StackRoute
 * @property {import('react').ComponentType} component
 * @property {string} [path] Its deep link under `app.parafa.mobile://`.
 * @property {(user: object) => boolean} [isAllowed] Without it, the route exists for every user.
 * @property {object} [options] The native stack's options.
 */

/** @type {Record<string, StackRoute>} */
const STACK_ROUTES = {
  ...absenceRoutes,
  ...accountRoutes,
  ...adminRoutes,
  ...attachmentRoutes,
  ...calendarRoutes,
  ...crmRoutes,
  ...documentRoutes,
  ...expenseRoutes,
  ...financeRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...productRoutes,
  ...reportRoutes,
  ...resourceRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...templateRoutes,
  ...userRoutes,
  ...workflowRoutes,
};

export function listAllowedRoutes(user) {
  return Object.entries(STACK_ROUTES)
    .map(([name, route]) => ({ name, ...route }))
    .filter(route => route.isAllowed?.(user) ?? true);
}
