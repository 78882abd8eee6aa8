export const shots = {
  menu: { route: 'Admin', user: 'admin' },
  organisation: { route: 'OrganisationForm', user: 'admin' },
  'organisation-refused': {
    route: 'OrganisationForm',
    user: 'admin',
    network: 'refusing',
    steps: [{ tap: 'common.save' }],
  },
};
