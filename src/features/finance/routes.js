import { hasFinanceAccess } from '@parafa/domain/users';

import { FinanceScreen } from './screens/FinanceScreen';
import { MonthEndScreen } from './screens/MonthEndScreen';
import { UnpaidInvoicesScreen } from './screens/UnpaidInvoicesScreen';

export const financeRoutes = {
  Finance: { component: FinanceScreen, path: 'finance', isAllowed: hasFinanceAccess },
  MonthEnd: { component: MonthEndScreen, isAllowed: hasFinanceAccess },
  UnpaidInvoices: { component: UnpaidInvoicesScreen, isAllowed: hasFinanceAccess },
};
