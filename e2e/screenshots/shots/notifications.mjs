export const shots = {
  list: { route: 'Notifications' },
  empty: { route: 'Notifications', user: 'admin', isEmpty: true },
  'unread-empty': {
    route: 'Notifications',
    user: 'admin',
    isEmpty: true,
    steps: [{ tap: 'notifications.view.unread' }],
  },
};
