export const shots = {
  overview: { route: 'Reports' },
  pipeline: { route: 'Reports', steps: [{ tap: 'reports.pipeline.title' }] },
  workflow: { route: 'Reports', steps: [{ tap: 'reports.workflow.title' }] },
  rows: { route: 'Reports', endRoute: 'ReportRows', steps: [{ tapText: 'Travel' }] },
  empty: { route: 'Reports', user: 'admin', isEmpty: true },
  offline: { route: 'Reports', network: 'offline' },
};
