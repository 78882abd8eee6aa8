/** By entity, a query for each kind of record that keeps the record `@id` from being deleted. */
const USE_QUERIES = {
  company: [
    'SELECT 1 FROM activities WHERE company_id = @id',
    'SELECT 1 FROM contacts WHERE company_id = @id',
    'SELECT 1 FROM documents WHERE counterparty_id = @id',
    'SELECT 1 FROM opportunities WHERE company_id = @id',
    "SELECT 1 FROM tasks WHERE related_id = @id AND related_type = 'company'",
  ],
  expense_category: ['SELECT 1 FROM expense_lines WHERE category_id = @id'],
  mileage_rate: ['SELECT 1 FROM expense_lines WHERE mileage_rate_id = @id'],
  opportunity: ["SELECT 1 FROM processes WHERE target_id = @id AND target_type = 'opportunity'"],
  resource: ['SELECT 1 FROM bookings WHERE resource_id = @id'],
  template: ['SELECT 1 FROM processes WHERE template_id = @id'],
};

export function isRecordUsed(database, entity, id) {
  return USE_QUERIES[entity].some(sql => database.getValue(sql, { id }) !== undefined);
}
