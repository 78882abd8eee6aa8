export const shots = {
  documents: { route: 'Documents', steps: [{ tap: 'exports.title.documents' }] },
  custom: {
    route: 'Documents',
    steps: [{ tap: 'exports.title.documents' }, { tap: 'periods.custom' }],
  },
  offline: { route: 'Crm', network: 'offline', steps: [{ tap: 'exports.title.companies' }] },
};
