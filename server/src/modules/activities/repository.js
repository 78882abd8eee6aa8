import { moveToEndOfChangeLog } from '../../db/changeLog.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const ACTIVITY_JSON = `json_object(
  'id', id, 'orgId', org_id, 'companyId', company_id, 'contactId', contact_id, 'type', type,
  'body', body, 'at', at, 'userId', user_id, 'createdAt', created_at, 'updatedAt', updated_at)`;

const ACTIVITY_LIST = {
  entity: 'activity',
  recordSql: ACTIVITY_JSON,
  filters: {
    companyId: { sql: 'activities.company_id = @companyId' },
    contactId: { sql: 'activities.contact_id = @contactId' },
  },
};

export function findActivity(database, id) {
  return database.getJson(`SELECT ${ACTIVITY_JSON} FROM activities WHERE id = @id`, { id });
}

export function listActivities(database, user, query) {
  return listNewestFirst(database, user, ACTIVITY_LIST, query);
}

export function saveActivity(database, activity) {
  database.execute(
    `INSERT INTO activities (id, org_id, company_id, contact_id, type, body, at, user_id, created_at)
     VALUES (@id, @orgId, @companyId, @contactId, @type, @body, @at, @userId, @createdAt)
     ON CONFLICT (id) DO UPDATE SET company_id = @companyId, contact_id = @contactId, type = @type,
       body = @body, at = @at`,
    activity,
  );
  updateSearchIndex(database, { entity: 'activity', id: activity.id }, [activity.body]);
}

export function detachContactFromActivities(database, { orgId, id: contactId }) {
  const ids = database.getValues(
    'UPDATE activities SET contact_id = NULL WHERE contact_id = @contactId RETURNING id',
    { contactId },
  );
  for (const id of ids) moveToEndOfChangeLog(database, { orgId, entity: 'activity', id });
}

export function deleteActivityRow(database, id) {
  removeFromSearchIndex(database, { entity: 'activity', id });
  database.execute('DELETE FROM activities WHERE id = @id', { id });
}
