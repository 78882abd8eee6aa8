import { getCompanySearchValues } from '@parafa/domain/companies';
import { createSortKey } from '@parafa/domain/search';

import { toBooleanSql } from '../../db/jsonColumns.js';
import { listAlphabetically, listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const COMPANY_JSON = `json_object(
  'id', id, 'orgId', org_id, 'name', name, 'taxId', tax_id, 'phone', phone, 'address', address,
  'ownerId', owner_id, 'active', ${toBooleanSql('active')}, 'createdAt', created_at,
  'updatedAt', updated_at)`;

const COMPANY_LIST = {
  entity: 'company',
  recordSql: COMPANY_JSON,
  filters: {
    active: { sql: 'companies.active = @active' },
    taxId: { sql: 'companies.tax_id = @taxId' },
  },
};

export function findCompany(database, id) {
  return database.getJson(`SELECT ${COMPANY_JSON} FROM companies WHERE id = @id`, { id });
}

export function listCompanies(database, user, query) {
  return listAlphabetically(database, user, COMPANY_LIST, query);
}

export function listRecentCompanies(database, user, query) {
  return listNewestFirst(database, user, COMPANY_LIST, query);
}

export function saveCompany(database, company) {
  database.execute(
    `INSERT INTO companies (id, org_id, name, sort_key, tax_id, phone, address, owner_id, active, created_at)
     VALUES (@id, @orgId, @name, @sortKey, @taxId, @phone, @address, @ownerId, @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET name = @name, sort_key = @sortKey, tax_id = @taxId, phone = @phone,
       address = @address, owner_id = @ownerId, active = @active`,
    { ...company, sortKey: createSortKey(company.name), active: Number(company.active) },
  );
  updateSearchIndex(
    database,
    { entity: 'company', id: company.id },
    getCompanySearchValues(company),
  );
}

export function deleteCompanyRow(database, id) {
  removeFromSearchIndex(database, { entity: 'company', id });
  database.execute('DELETE FROM companies WHERE id = @id', { id });
}
