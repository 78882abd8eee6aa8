import { hasFinanceAccess, isAdmin } from '@parafa/domain/users';

import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryFormScreen } from './screens/CategoryFormScreen';
import { ClaimDetailScreen } from './screens/ClaimDetailScreen';
import { ClaimFormScreen } from './screens/ClaimFormScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { LineFormScreen } from './screens/LineFormScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';
import { RateFormScreen } from './screens/RateFormScreen';
import { RatesScreen } from './screens/RatesScreen';

export const expenseRoutes = {
  ClaimDetail: { component: ClaimDetailScreen, path: 'expenses/:id' },
  ClaimForm: { component: ClaimFormScreen },
  ClaimLineForm: { component: LineFormScreen },
  ClaimPayments: { component: PaymentsScreen, isAllowed: hasFinanceAccess },
  ExpenseCategories: { component: CategoriesScreen, isAllowed: isAdmin },
  ExpenseCategoryForm: { component: CategoryFormScreen, isAllowed: isAdmin },
  Expenses: { component: ExpensesScreen, path: 'expenses' },
  MileageRateForm: { component: RateFormScreen, isAllowed: isAdmin },
  MileageRates: { component: RatesScreen, isAllowed: isAdmin },
};
