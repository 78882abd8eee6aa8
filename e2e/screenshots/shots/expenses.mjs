const draft = { route: 'ClaimDetail', record: ['expense_claim', 'tradeFair'], user: 'employee' };
const lineForm = { ...draft, route: 'ClaimLineForm' };

export const shots = {
  list: { route: 'Expenses', user: 'employee' },
  team: { route: 'Expenses', params: { view: 'team' } },
  empty: { route: 'Expenses', user: 'admin', isEmpty: true },
  draft,
  approval: { route: 'ClaimDetail', record: ['expense_claim', 'hotelVisit'] },
  'start-workflow': {
    route: 'ClaimDetail',
    record: ['expense_claim', 'hotelVisit'],
    steps: [{ tap: 'common.moreActions' }, { tap: 'expenses.action.startWorkflow' }],
  },
  rejected: { ...draft, record: ['expense_claim', 'lunch'] },
  paid: { ...draft, record: ['expense_claim', 'course'] },
  form: { route: 'ClaimForm' },
  'line-form': lineForm,
  'line-form-errors': { ...lineForm, steps: [{ tap: 'expenses.line.save' }] },
  mileage: { ...lineForm, steps: [{ tap: 'expenses.line.kind.mileage' }] },
  payments: { route: 'ClaimPayments', user: 'admin' },
  categories: { route: 'ExpenseCategories', user: 'admin' },
  'category-form': { route: 'ExpenseCategoryForm', user: 'admin' },
  rates: { route: 'MileageRates', user: 'admin' },
  'rate-form': { route: 'MileageRateForm', user: 'admin' },
};
