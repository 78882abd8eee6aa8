import { normalizeTaxId } from '@parafa/domain/companies';
import { buildContact, validateContact } from '@parafa/domain/contacts';
import { createSortKey } from '@parafa/domain/search';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getIdentifierOrNameKeys } from './duplicateKeys.js';
import { createContact } from '../../contacts/service.js';
import { listCompaniesByName, listCompaniesByTaxId, listContactsByName } from '../repository.js';

/** The tax ID decides. The name chooses among companies that share it, or that have none. */
function listMatchingCompanies({ database, orgId }, { taxId, name }) {
  const namesakes = name ? listCompaniesByName(database, { orgId, name }) : [];
  if (!taxId) return namesakes;

  const exactMatches = namesakes.filter(company => company.taxId === taxId);
  if (exactMatches.length > 0) return exactMatches;
  const taxIdMatches = listCompaniesByTaxId(database, { orgId, taxId });
  return taxIdMatches.length > 0 ? taxIdMatches : namesakes.filter(company => !company.taxId);
}

function resolveCompany(context, { companyName, companyTaxId }) {
  const taxId = normalizeTaxId(companyTaxId);
  if (!taxId && !companyName) return { errors: [{ field: 'companyName', code: 'required' }] };

  const companies = listMatchingCompanies(context, { taxId, name: companyName });
  if (companies.length === 1) return { companyId: companies[0].id, errors: [] };
  const code = companies.length === 0 ? 'company_not_found' : 'company_ambiguous';
  return { errors: [{ field: taxId ? 'companyTaxId' : 'companyName', code }] };
}

/** @type {import('./index.js').Importer} */
export const contactImporter = {
  prepareRecord(context, input) {
    const { companyId, errors } = resolveCompany(context, input);
    const contact = buildContact({ name: '', ...input, companyId }, context);
    const fieldErrors = validateContact(contact, parsePhoneNumberFromString);
    return {
      record: contact,
      errors: [...errors, ...fieldErrors.filter(error => error.field !== 'companyId')],
    };
  },

  // Colleagues can share an address such as biuro@, so it only tells namesakes apart.
  getDuplicateKeys({ companyId, name, email }) {
    const nameKey = `${companyId} ${createSortKey(name)}`;
    return getIdentifierOrNameKeys(email && `${nameKey} ${email.toLowerCase()}`, nameKey);
  },

  listSimilarRecords: ({ database, orgId }, { companyId, name }) =>
    listContactsByName(database, { orgId, companyId, name }),

  createRecord: createContact,
};
