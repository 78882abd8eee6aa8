import { buildCompany, validateCompany } from '@parafa/domain/companies';
import { createSortKey } from '@parafa/domain/search';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getIdentifierOrNameKeys, isDuplicateOfAny } from './duplicateKeys.js';
import { archiveCompany, createCompany } from '../../companies/service.js';
import { hasCompanyWithTaxId, listCompaniesByName } from '../repository.js';

function getTaxIdKey(taxId) {
  return `taxId:${taxId}`;
}

/** Branches share a tax ID, so it only distinguishes companies with equal names. */
function getDuplicateKeys({ taxId, name }) {
  const nameKey = createSortKey(name);
  const { keys, lookupKeys } = getIdentifierOrNameKeys(taxId && `${taxId} ${nameKey}`, nameKey);
  return { keys: taxId ? [...keys, getTaxIdKey(taxId)] : keys, lookupKeys };
}

/** @type {import('./index.js').Importer} */
export const companyImporter = {
  prepareRecord(context, input) {
    const company = buildCompany({ name: '', ...input }, context);
    return {
      record: { ...company, active: input.active ?? true },
      errors: validateCompany(company, parsePhoneNumberFromString),
    };
  },

  getDuplicateKeys,

  // A stored company is recognised by its tax ID alone, unless this file added it.
  isStored({ database, orgId }, company, acceptedRecords) {
    const { taxId, name } = company;
    const isFirstInFile = taxId && !acceptedRecords.has(getTaxIdKey(taxId));
    if (isFirstInFile && hasCompanyWithTaxId(database, { orgId, taxId })) return true;
    return isDuplicateOfAny(
      company,
      listCompaniesByName(database, { orgId, name }),
      getDuplicateKeys,
    );
  },

  createRecord(context, company) {
    createCompany(context, company);
    if (!company.active) archiveCompany(context, company.id, {});
  },
};
