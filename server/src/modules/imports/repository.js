import { createSortKey } from '@parafa/domain/search';

export function hasCompanyWithTaxId(database, { orgId, taxId }) {
  return Boolean(
    database.getRow('SELECT 1 FROM companies WHERE org_id = @orgId AND tax_id = @taxId LIMIT 1', {
      orgId,
      taxId,
    }),
  );
}

export function listCompaniesByTaxId(database, { orgId, taxId }) {
  return database.getRows(
    'SELECT id, name, tax_id AS taxId FROM companies WHERE org_id = @orgId AND tax_id = @taxId',
    { orgId, taxId },
  );
}

/** Letter case is ignored. */
export function listCompaniesByName(database, { orgId, name }) {
  return database.getRows(
    'SELECT id, name, tax_id AS taxId FROM companies WHERE org_id = @orgId AND sort_key = @sortKey',
    { orgId, sortKey: createSortKey(name) },
  );
}

/** Letter case is ignored. */
export function listContactsByName(database, { orgId, companyId, name }) {
  return database.getRows(
    `SELECT company_id AS companyId, name, email FROM contacts
     WHERE company_id = @companyId AND org_id = @orgId AND sort_key = @sortKey`,
    { orgId, companyId, sortKey: createSortKey(name) },
  );
}
