import { getResourceSearchValues } from '@parafa/domain/resources';

import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_RESOURCE = `
  SELECT id, org_id AS orgId, name, kind, capacity, active, created_at AS createdAt,
    updated_at AS updatedAt
  FROM resources`;

function toResource(row) {
  return { ...row, active: Boolean(row.active) };
}

const RESOURCE_LIST = {
  entity: 'resource',
  selectSql: SELECT_RESOURCE,
  toRecord: toResource,
  filters: {
    kind: { sql: 'resources.kind = @kind' },
    active: { sql: 'resources.active = @active' },
  },
};

export function findResource(database, id) {
  const row = database.getRow(`${SELECT_RESOURCE} WHERE id = @id`, { id });
  return row && toResource(row);
}

export function listResources(database, user, query) {
  return listNewestFirst(database, user, RESOURCE_LIST, query);
}

export function saveResource(database, resource) {
  database.execute(
    `INSERT INTO resources (id, org_id, name, kind, capacity, active, created_at)
     VALUES (@id, @orgId, @name, @kind, @capacity, @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET name = @name, kind = @kind, capacity = @capacity, active = @active`,
    { ...resource, active: Number(resource.active) },
  );
  updateSearchIndex(
    database,
    { entity: 'resource', id: resource.id },
    getResourceSearchValues(resource),
  );
}

export function deleteResourceRow(database, id) {
  removeFromSearchIndex(database, { entity: 'resource', id });
  database.execute('DELETE FROM resources WHERE id = @id', { id });
}
