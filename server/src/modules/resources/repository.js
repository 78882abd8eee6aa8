import { getResourceSearchValues } from '@parafa/domain/resources';

import { toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const RESOURCE_JSON = `json_object(
  'id', id, 'orgId', org_id, 'name', name, 'kind', kind, 'capacity', capacity,
  'active', ${toBooleanSql('active')}, 'createdAt', created_at, 'updatedAt', updated_at)`;

const RESOURCE_LIST = {
  entity: 'resource',
  recordSql: RESOURCE_JSON,
  filters: {
    kind: { sql: 'resources.kind = @kind' },
    active: { sql: 'resources.active = @active' },
  },
};

export function findResource(database, id) {
  return database.getJson(`SELECT ${RESOURCE_JSON} FROM resources WHERE id = @id`, { id });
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
