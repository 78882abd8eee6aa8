import { buildCompany, validateCompany } from '@parafa/domain/companies';
import { createSortKey } from '@parafa/domain/search';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getIdentifierOrNameKeys } from './duplicateKeys.js';
import { archiveCompany, createCompany } from '../../companies/service.js';
import { listCompaniesByName, listCompaniesByTaxId } from '../repository.js';

/** @type {import('./index.js').Importer} */
export const companyImporter = {
  prepareRecord(context, input) {
    const company = buildCompany({ name: '', ...input }, context);
    return {
      record: { ...company, active: input.active ?? true },
      errors: validateCompany(company, parsePhoneNumberFromString),
    };
  },

  getDuplicateKeys: ({ taxId, name }) => getIdentifierOrNameKeys(taxId, createSortKey(name)),

  listSimilarRecords: ({ database, orgId }, { taxId, name }) => [
    ...listCompaniesByTaxId(database, { orgId, taxId }),
    ...listCompaniesByName(database, { orgId, name }),
  ],

  createRecord(context, company) {
    createCompany(context, company);
    if (!company.active) archiveCompany(context, company.id, {});
  },
};
