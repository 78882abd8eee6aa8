const draft = { route: 'ClaimDetail', record: ['expense_claim', 'tradeFair'], user: 'employee' };
const LONG_TITLE = 'Międzynarodowe targi meblowe w Kolonii i wizyty u dostawców w Nadrenii';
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
  'line-without-claim': { route: 'ClaimLineForm', user: 'employee' },
  mileage: { ...lineForm, steps: [{ tap: 'expenses.line.kind.mileage' }] },
  payments: { route: 'ClaimPayments', user: 'admin' },
  categories: { route: 'ExpenseCategories', user: 'admin' },
  'category-form': { route: 'ExpenseCategoryForm', user: 'admin' },
  rates: { route: 'MileageRates', user: 'admin' },
  'rate-form': { route: 'MileageRateForm', user: 'admin' },
  'no-match': {
    route: 'Expenses',
    user: 'employee',
    steps: [{ fill: 'common.search', text: 'zzz' }],
  },
  pending: {
    route: 'ClaimForm',
    endRoute: 'ClaimDetail',
    network: 'offline',
    steps: [{ fill: 'expenses.form.title', text: LONG_TITLE }, { tap: 'expenses.form.create' }],
  },
  'submit-blocked': { ...draft, steps: [{ tap: 'expenses.command.submit.action' }] },
  refused: {
    route: 'ClaimDetail',
    record: ['expense_claim', 'samples'],
    user: 'designer',
    network: 'refusing',
    steps: [{ tap: 'expenses.command.withdraw.action' }],
  },
  'reject-sheet': {
    route: 'ClaimDetail',
    record: ['expense_claim', 'hotelVisit'],
    steps: [{ tap: 'expenses.command.reject.action' }],
  },
  'payments-selected': {
    route: 'ClaimPayments',
    user: 'admin',
    steps: [{ tapText: 'Stamps and envelopes' }],
  },
  'payments-empty': { route: 'ClaimPayments', user: 'admin', isEmpty: true },
};
