export const shots = {
  overview: { route: 'Finance', user: 'admin' },
  invoices: { route: 'UnpaidInvoices', user: 'admin' },
  'month-end': { route: 'MonthEnd', user: 'admin' },
  empty: { route: 'Finance', user: 'admin', isEmpty: true },
};
