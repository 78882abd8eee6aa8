import { canApprove } from '@parafa/domain/users';

import { ReportRowsScreen } from './screens/ReportRowsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportRoutes = {
  Reports: { component: ReportsScreen, path: 'reports', isAllowed: canApprove },
  ReportRows: { component: ReportRowsScreen, isAllowed: canApprove },
};
