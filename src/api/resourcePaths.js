/** The API collection of each entity. */
export const RESOURCE_PATHS = {
  activity: '/activities',
  comment: '/comments',
  company: '/companies',
  contact: '/contacts',
  document: '/documents',
  opportunity: '/opportunities',
  process: '/workflow/instances',
  task: '/tasks',
  template: '/templates',
  user: '/users',
};
