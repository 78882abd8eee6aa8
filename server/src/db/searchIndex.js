import { createSearchKey, parseSearchQuery } from '@parafa/domain/search';

import { ENTITY_TABLES } from './entityTables.js';

export function updateSearchIndex(database, { entity, id }, searchValues) {
  const table = ENTITY_TABLES[entity];
  database.execute(
    `INSERT OR REPLACE INTO ${table}_search (rowid, search_key)
     VALUES ((SELECT sequence FROM ${table} WHERE id = @id), @searchKey)`,
    { id, searchKey: createSearchKey(searchValues) },
  );
}

/** Call it before deleting the record's row. */
export function removeFromSearchIndex(database, { entity, id }) {
  const table = ENTITY_TABLES[entity];
  database.execute(
    `DELETE FROM ${table}_search WHERE rowid = (SELECT sequence FROM ${table} WHERE id = @id)`,
    { id },
  );
}

/**
 * An FTS5 expression. Terms hold only letters and digits, and quoting keeps them from being operators.
 * A term whose length is in its table's `prefix` option streams; any other first reads all matches.
 */
export function toMatchExpression(query) {
  const alternatives = parseSearchQuery(query).map(terms =>
    terms.map(term => `"${term}"*`).join(' AND '),
  );
  return alternatives.length === 0 ? '""' : `(${alternatives.join(') OR (')})`;
}
