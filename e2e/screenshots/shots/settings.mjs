const RETRY_COUNT = 4;
const completeThenOpenSettings = [
  { tap: 'tasks.detail.complete' },
  { tap: 'common.back' },
  { tap: 'more.menu.settings.title' },
];

export const shots = {
  synced: { route: 'Settings' },
  offline: { route: 'Settings', network: 'offline' },
  pending: {
    route: 'TaskDetail',
    record: ['task', 'forecast'],
    network: 'offline',
    steps: completeThenOpenSettings,
    endRoute: 'Settings',
  },
  attention: {
    route: 'TaskDetail',
    endRoute: 'Settings',
    record: ['task', 'measureRooms'],
    user: 'seller',
    network: 'refusing',
    steps: completeThenOpenSettings,
  },
  'pending-booking': {
    route: 'BookingForm',
    record: ['resource', 'showroom'],
    recordParam: 'resourceId',
    user: 'receptionist',
    network: 'offline',
    steps: [{ tap: 'resources.book' }, { tap: 'more.menu.settings.title' }],
    endRoute: 'Settings',
  },
  overwritten: {
    route: 'CompanyForm',
    record: ['company', 'hotel'],
    user: 'buyer',
    network: 'conflicting',
    steps: [
      { fill: 'companies.fields.phone', text: '58 555 01 20' },
      { tap: 'common.save' },
      { tap: 'errors.review' },
    ],
    endRoute: 'Settings',
  },
  appearance: { route: 'Settings', steps: [{ tap: 'settings.preferences.appearance' }] },
  'sign-out': { route: 'Settings', steps: [{ tap: 'settings.signOut.action' }] },
  flagged: {
    route: 'Settings',
    user: 'foreman',
    network: 'crashing',
    steps: [
      { tap: 'absences.title' },
      { tap: 'absences.field.substitutePlaceholder' },
      { tapText: 'Piotr Lis' },
      { tap: 'common.save' },
      ...Array(RETRY_COUNT).fill({ tap: 'settings.sync.syncNow' }),
    ],
  },
  unreachable: { route: 'Settings', network: 'failing', steps: [{ tap: 'settings.sync.syncNow' }] },
};
