export const shots = {
  list: { route: 'Notifications' },
  empty: { route: 'Notifications', user: 'admin', isEmpty: true },
};
