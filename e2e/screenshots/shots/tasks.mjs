export const shots = {
  list: { route: 'Calendar', params: { view: 'tasks' } },
  empty: { route: 'Calendar', params: { view: 'tasks' }, user: 'admin', isEmpty: true },
  detail: { route: 'TaskDetail', record: ['task', 'signAnnex'] },
  'form-errors': { route: 'TaskForm', steps: [{ tap: 'common.save' }] },
};
