const account = { route: 'UserDetail', record: ['user', 'approver'], user: 'admin' };

export const shots = {
  list: { route: 'Users', user: 'admin' },
  detail: account,
  invited: {
    route: 'Users',
    user: 'admin',
    steps: [{ tapText: 'Julia Wrona' }],
    endRoute: 'UserDetail',
  },
  deactivated: { ...account, record: ['user', 'leaver'] },
  deactivation: { ...account, steps: [{ tap: 'users.deactivate.action' }] },
  'form-errors': { route: 'UserForm', user: 'admin', steps: [{ tap: 'common.save' }] },
  'no-match': {
    route: 'Users',
    user: 'admin',
    steps: [{ fill: 'common.search', text: 'Kowalski' }],
  },
  offline: { route: 'UserDetail', record: ['user', 'foreman'], user: 'admin', network: 'offline' },
  'deactivation-refused': {
    route: 'UserDetail',
    record: ['user', 'seller'],
    user: 'admin',
    network: 'refusing',
    steps: [{ tap: 'users.deactivate.action' }, { tap: 'users.deactivate.confirm' }],
  },
};
