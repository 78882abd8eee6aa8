export const shots = {
  inbox: { route: 'Workflow' },
  started: { route: 'Workflow', params: { view: 'started' }, user: 'employee' },
  team: { route: 'Workflow', params: { view: 'team' } },
  empty: { route: 'Workflow', user: 'admin', isEmpty: true },
  step: { route: 'ProcessDetail', record: ['process', 'extractor'] },
  finished: { route: 'ProcessDetail', record: ['process', 'beech'] },
  form: { route: 'ProcessForm' },
  'form-errors': { route: 'ProcessForm', steps: [{ tap: 'workflow.start.action' }] },
};
