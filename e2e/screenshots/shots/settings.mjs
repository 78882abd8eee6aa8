export const shots = {
  synced: { route: 'Settings' },
  offline: { route: 'Settings', network: 'offline' },
  pending: {
    route: 'TaskDetail',
    record: ['task', 'forecast'],
    network: 'offline',
    steps: [
      { tap: 'tasks.detail.complete' },
      { tap: 'common.back' },
      { tap: 'more.menu.settings.title' },
    ],
    endRoute: 'Settings',
  },
  attention: {
    route: 'TaskDetail',
    endRoute: 'Settings',
    record: ['task', 'measureRooms'],
    user: 'seller',
    network: 'refusing',
    steps: [
      { tap: 'tasks.detail.complete' },
      { tap: 'common.back' },
      { tap: 'more.menu.settings.title' },
    ],
  },
  appearance: { route: 'Settings', steps: [{ tap: 'settings.preferences.appearance' }] },
  'sign-out': { route: 'Settings', steps: [{ tap: 'settings.signOut.action' }] },
};
