const unknownTask = { route: 'TaskDetail', params: { id: '00000000-0000-4000-8000-000000000000' } };

export const shots = {
  list: { route: 'Calendar', params: { view: 'tasks' } },
  empty: { route: 'Calendar', params: { view: 'tasks' }, user: 'admin', isEmpty: true },
  detail: { route: 'TaskDetail', record: ['task', 'signAnnex'] },
  'form-errors': { route: 'TaskForm', steps: [{ tap: 'common.save' }] },
  delegated: {
    route: 'Calendar',
    params: { view: 'tasks' },
    steps: [{ tap: 'tasks.view.delegated' }],
  },
  done: { route: 'TaskDetail', record: ['task', 'fairBudget'] },
  'read-only': { route: 'TaskDetail', record: ['task', 'correction'] },
  loading: { ...unknownTask, network: 'stalled' },
  gone: unknownTask,
  related: { route: 'TaskForm', steps: [{ tap: 'tasks.form.relatedPlaceholder' }] },
  pending: {
    route: 'Calendar',
    params: { view: 'tasks' },
    user: 'designer',
    network: 'offline',
    steps: [
      { tap: 'tasks.add' },
      {
        fill: 'tasks.field.title',
        text: 'Compare the offers for fire-retardant upholstery fabrics and send Marta a summary',
      },
      { tap: 'tasks.priority.high' },
      { tap: 'common.save' },
    ],
  },
};
