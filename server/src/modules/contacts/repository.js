import { getContactSearchValues } from '@parafa/domain/contacts';
import { createSortKey } from '@parafa/domain/search';

import { listAlphabetically, listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const CONTACT_JSON = `json_object(
  'id', id, 'orgId', org_id, 'companyId', company_id,
  'companyName', (SELECT name FROM companies WHERE companies.id = company_id), 'name', name,
  'role', role, 'phone', phone, 'email', email, 'createdAt', created_at, 'updatedAt', updated_at)`;

const CONTACT_LIST = {
  entity: 'contact',
  recordSql: CONTACT_JSON,
  filters: { companyId: { sql: 'contacts.company_id = @companyId' } },
};

export function findContact(database, id) {
  return database.getJson(`SELECT ${CONTACT_JSON} FROM contacts WHERE id = @id`, { id });
}

export function listContacts(database, user, query) {
  return listAlphabetically(database, user, CONTACT_LIST, query);
}

export function listRecentContacts(database, user, query) {
  return listNewestFirst(database, user, CONTACT_LIST, query);
}

export function reindexContact(database, id) {
  updateSearchIndex(
    database,
    { entity: 'contact', id },
    getContactSearchValues(findContact(database, id)),
  );
}

export function saveContact(database, contact) {
  database.execute(
    `INSERT INTO contacts (id, org_id, company_id, name, sort_key, role, phone, email, created_at)
     VALUES (@id, @orgId, @companyId, @name, @sortKey, @role, @phone, @email, @createdAt)
     ON CONFLICT (id) DO UPDATE SET company_id = @companyId, name = @name, sort_key = @sortKey,
       role = @role, phone = @phone, email = @email`,
    { ...contact, sortKey: createSortKey(contact.name) },
  );
  reindexContact(database, contact.id);
}

export function deleteContactRow(database, id) {
  removeFromSearchIndex(database, { entity: 'contact', id });
  database.execute('DELETE FROM contacts WHERE id = @id', { id });
}
