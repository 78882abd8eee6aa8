/** The API collection of each entity. */
export const RESOURCE_PATHS = {
  activity: '/activities',
  booking: '/bookings',
  comment: '/comments',
  company: '/companies',
  contact: '/contacts',
  document: '/documents',
  event: '/events',
  expense_category: '/expense-categories',
  expense_claim: '/expenses',
  mileage_rate: '/mileage-rates',
  notification: '/notifications',
  opportunity: '/opportunities',
  process: '/workflow/instances',
  product: '/products',
  resource: '/resources',
  task: '/tasks',
  template: '/templates',
  user: '/users',
};

export const SESSIONS_PATH = '/account/sessions';
