/** By entity, a query for each kind of record that keeps the record `@id` from being deleted. */
const USE_QUERIES = {
  company: [
    'SELECT 1 FROM activities WHERE company_id = @id',
    'SELECT 1 FROM contacts WHERE company_id = @id',
    'SELECT 1 FROM documents WHERE counterparty_id = @id',
    'SELECT 1 FROM opportunities WHERE company_id = @id',
    "SELECT 1 FROM tasks WHERE related_id = @id AND related_type = 'company'",
  ],
  opportunity: ["SELECT 1 FROM processes WHERE target_id = @id AND target_type = 'opportunity'"],
};

export function isRecordUsed(database, entity, id) {
  return USE_QUERIES[entity].some(sql => database.getValue(sql, { id }) !== undefined);
}
