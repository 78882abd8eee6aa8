const account = { route: 'UserDetail', record: ['user', 'approver'], user: 'admin' };

export const shots = {
  list: { route: 'Users', user: 'admin' },
  detail: account,
  deactivation: { ...account, steps: [{ tap: 'users.deactivate.action' }] },
  'form-errors': { route: 'UserForm', user: 'admin', steps: [{ tap: 'common.save' }] },
};
