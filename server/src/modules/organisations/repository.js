const SELECT_ORGANISATION = `
  SELECT id, workspace, name, currency, language, time_zone AS timeZone,
    created_at AS createdAt, updated_at AS updatedAt
  FROM organisations`;

export function findOrganisation(database, id) {
  return database.getRow(`${SELECT_ORGANISATION} WHERE id = @id`, { id });
}

export function findOrganisationByWorkspace(database, workspace) {
  return database.getRow(`${SELECT_ORGANISATION} WHERE workspace = @workspace`, { workspace });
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
