/** The API collection of each entity. */
export const RESOURCE_PATHS = {
  activity: '/activities',
  comment: '/comments',
  company: '/companies',
  contact: '/contacts',
  document: '/documents',
  expense_category: '/expense-categories',
  expense_claim: '/expenses',
  mileage_rate: '/mileage-rates',
  opportunity: '/opportunities',
  process: '/workflow/instances',
  task: '/tasks',
  template: '/templates',
  user: '/users',
};
