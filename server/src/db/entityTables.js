/** The table of each synchronised entity. Each has `sequence`, `id`, `org_id` and `updated_at`. */
export const ENTITY_TABLES = {
  comment: 'comments',
  company: 'companies',
  document: 'documents',
  organisation: 'organisations',
  process: 'processes',
  task: 'tasks',
  template: 'templates',
  user: 'users',
};
