export const shots = {
  menu: { route: 'Admin', user: 'admin' },
  organisation: { route: 'OrganisationForm', user: 'admin' },
};
