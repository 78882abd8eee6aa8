export const shots = {
  overview: { route: 'Reports' },
  pipeline: { route: 'Reports', steps: [{ tap: 'reports.pipeline.title' }] },
  workflow: { route: 'Reports', steps: [{ tap: 'reports.workflow.title' }] },
  rows: { route: 'Reports', endRoute: 'ReportRows', steps: [{ tapText: 'Travel' }] },
  empty: { route: 'Reports', user: 'admin', isEmpty: true },
  offline: { route: 'Reports', network: 'offline' },
  loading: { route: 'Reports', network: 'stalled' },
  error: { route: 'Reports', network: 'failing' },
  'custom-period': {
    route: 'Reports',
    steps: [{ tap: 'periods.last_6_months' }, { tap: 'periods.custom' }],
  },
  'overdue-rows': {
    route: 'Reports',
    endRoute: 'ReportRows',
    steps: [{ tap: 'reports.workflow.title' }, { tap: 'reports.workflow.averageDelay' }],
  },
};
