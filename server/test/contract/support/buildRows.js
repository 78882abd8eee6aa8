import { randomUUID } from 'node:crypto';

import { allowOnly, EVERYONE } from './actors.js';
import { listReaders } from './createRecords.js';

export function buildReadRows(operationId, recordNames) {
  return recordNames.map(record => ({
    operationId,
    record,
    statuses: { 200: listReaders(record) },
  }));
}

/** A row for the whole list, and one for each query, since a filter can change the list's SQL. */
export function buildListRows(operationId, lists, queries = []) {
  const row = { operationId, lists, statuses: { 200: EVERYONE } };
  return [row, ...queries.map(query => ({ ...row, query }))];
}

export function buildSearchQuery() {
  return { q: 'confidential' };
}

/** The rows of a record that everyone reads and only admins write. `name` ends its operation ids. */
export function buildCatalogueRows({ name, record, body, deleteStatus, opaqueIds }) {
  return [
    ...buildReadRows(`get${name}`, [record]),
    {
      operationId: `create${name}`,
      creates: record,
      body: records => ({ id: randomUUID(), ...body(records) }),
      opaqueIds,
      statuses: allowOnly(['admin'], 201),
    },
    { operationId: `update${name}`, record, body, opaqueIds, statuses: allowOnly(['admin']) },
    { operationId: `delete${name}`, record, statuses: allowOnly(['admin'], deleteStatus) },
  ];
}
