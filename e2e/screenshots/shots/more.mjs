export const shots = {
  approver: { route: 'More' },
  admin: { route: 'More', user: 'admin' },
  accountant: { route: 'More', user: 'accountant' },
  offline: { route: 'More', network: 'offline' },
};
