import { listNewestFirst } from '../../db/pages.js';

const ORGANISATION_JSON = `json_object(
  'id', id, 'workspace', workspace, 'name', name, 'currency', currency, 'language', language,
  'timeZone', time_zone, 'createdAt', created_at, 'updatedAt', updated_at)`;

const ORGANISATION_LIST = { entity: 'organisation', recordSql: ORGANISATION_JSON, filters: {} };

export function findOrganisation(database, id) {
  return database.getJson(`SELECT ${ORGANISATION_JSON} FROM organisations WHERE id = @id`, { id });
}

export function findOrganisationByWorkspace(database, workspace) {
  return database.getJson(
    `SELECT ${ORGANISATION_JSON} FROM organisations WHERE workspace = @workspace`,
    { workspace },
  );
}

/** A user reads only their own. */
export function listOrganisations(database, user, query) {
  return listNewestFirst(database, user, ORGANISATION_LIST, query);
}

export function listOrganisationIds(database) {
  return database.getValues('SELECT id FROM organisations');
}

export function insertOrganisation(database, organisation) {
  database.execute(
    `INSERT INTO organisations (id, workspace, name, currency, language, time_zone, created_at)
     VALUES (@id, @workspace, @name, @currency, @language, @timeZone, @createdAt)`,
    organisation,
  );
}

export function updateOrganisationRow(database, organisation) {
  database.execute(
    'UPDATE organisations SET name = @name, currency = @currency, time_zone = @timeZone WHERE id = @id',
    organisation,
  );
}
