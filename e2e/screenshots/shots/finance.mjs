const exportMonth = {
  route: 'MonthEnd',
  user: 'admin',
  steps: [{ tap: 'finance.monthEnd.action' }],
};

export const shots = {
  overview: { route: 'Finance', user: 'admin' },
  invoices: { route: 'UnpaidInvoices', user: 'admin' },
  'month-end': { route: 'MonthEnd', user: 'admin' },
  empty: { route: 'Finance', user: 'admin', isEmpty: true },
  'month-end-preparing': { ...exportMonth, network: 'stalled' },
  'month-end-error': { ...exportMonth, network: 'failing' },
};
