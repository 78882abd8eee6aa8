export const shots = {
  list: { route: 'TeamActivity' },
  member: { route: 'TeamMember', record: ['user', 'employee'] },
  empty: { route: 'TeamActivity', user: 'admin', isEmpty: true },
  'no-reports': { route: 'TeamActivity', user: 'buyer' },
  'member-empty': {
    route: 'TeamActivity',
    user: 'admin',
    isEmpty: true,
    steps: [{ tapText: 'Halina Żak' }],
    endRoute: 'TeamMember',
  },
};
