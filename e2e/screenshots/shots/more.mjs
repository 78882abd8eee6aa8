export const shots = {
  approver: { route: 'More' },
  admin: { route: 'More', user: 'admin' },
};
