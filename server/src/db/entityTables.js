/** The table of each synchronised entity. Each has `sequence`, `id`, `org_id` and `updated_at`. */
export const ENTITY_TABLES = {
  activity: 'activities',
  comment: 'comments',
  company: 'companies',
  contact: 'contacts',
  document: 'documents',
  expense_category: 'expense_categories',
  expense_claim: 'expense_claims',
  mileage_rate: 'mileage_rates',
  opportunity: 'opportunities',
  organisation: 'organisations',
  process: 'processes',
  task: 'tasks',
  template: 'templates',
  user: 'users',
};
