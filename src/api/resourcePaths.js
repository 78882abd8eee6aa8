/** The API collection of each entity. */
export const RESOURCE_PATHS = {
  comment: '/comments',
  company: '/companies',
  document: '/documents',
  process: '/workflow/instances',
  task: '/tasks',
  template: '/templates',
  user: '/users',
};
