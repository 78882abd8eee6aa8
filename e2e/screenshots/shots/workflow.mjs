const step = { route: 'ProcessDetail', record: ['process', 'extractor'] };

export const shots = {
  inbox: { route: 'Workflow' },
  started: { route: 'Workflow', params: { view: 'started' }, user: 'employee' },
  team: { route: 'Workflow', params: { view: 'team' } },
  empty: { route: 'Workflow', user: 'admin', isEmpty: true },
  step,
  finished: { route: 'ProcessDetail', record: ['process', 'beech'] },
  form: { route: 'ProcessForm' },
  'form-errors': { route: 'ProcessForm', steps: [{ tap: 'workflow.start.action' }] },
  'form-steps': {
    route: 'ProcessForm',
    steps: [
      { tap: 'workflow.start.template' },
      { tapText: 'Equipment request' },
      { isScrolledToEnd: true },
    ],
  },
  approvals: {
    route: 'Workflow',
    params: { view: 'approvals' },
    steps: [{ isScrolledToEnd: true }],
  },
  company: { route: 'Workflow', params: { view: 'company' }, user: 'admin' },
  'read-only': { ...step, user: 'employee' },
  cancel: {
    ...step,
    user: 'employee',
    steps: [{ tap: 'common.moreActions' }, { tap: 'workflow.cancel.action' }],
  },
  gone: { route: 'ProcessDetail', record: ['process', 'unknown'] },
  pending: {
    route: 'ProcessDetail',
    record: ['process', 'hinges'],
    network: 'offline',
    steps: [{ tap: 'workflow.approve.action' }],
  },
};
