export const shots = {
  approver: { route: 'Home' },
  end: { route: 'Home', steps: [{ isScrolledToEnd: true }] },
  employee: { route: 'Home', user: 'employee' },
  empty: { route: 'Home', user: 'admin', isEmpty: true },
  offline: { route: 'Home', network: 'offline' },
  absent: { route: 'Home', user: 'director' },
  accountant: { route: 'Home', user: 'accountant' },
};
