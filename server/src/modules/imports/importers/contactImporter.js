import { normalizeTaxId } from '@parafa/domain/companies';
import { buildContact, validateContact } from '@parafa/domain/contacts';
import { createSortKey } from '@parafa/domain/search';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { getIdentifierOrNameKeys, isDuplicateOfAny } from './duplicateKeys.js';
import { createContact } from '../../contacts/service.js';
import { listCompaniesByName, listCompaniesByTaxId, listContactsByName } from '../repository.js';

/** The tax ID decides. The name chooses among companies that share it, or that have none. */
function listMatchingCompanies({ database, orgId }, { taxId, name }) {
  const nameMatches = name ? listCompaniesByName(database, { orgId, name }) : [];
  if (!taxId) return nameMatches;

  const exactMatches = nameMatches.filter(company => company.taxId === taxId);
  if (exactMatches.length > 0) return exactMatches;
  const taxIdMatches = listCompaniesByTaxId(database, { orgId, taxId });
  return taxIdMatches.length > 0 ? taxIdMatches : nameMatches.filter(company => !company.taxId);
}

function resolveCompany(context, { companyName, companyTaxId }) {
  const taxId = normalizeTaxId(companyTaxId);
  if (!taxId && !companyName) return { errors: [{ field: 'companyName', code: 'required' }] };

  const companies = listMatchingCompanies(context, { taxId, name: companyName });
  if (companies.length === 1) return { companyId: companies[0].id, errors: [] };
  const code = companies.length === 0 ? 'company_not_found' : 'company_ambiguous';
  return { errors: [{ field: taxId ? 'companyTaxId' : 'companyName', code }] };
}

/** Colleagues can share an address such as biuro@, so it only distinguishes contacts with equal names. */
function getDuplicateKeys({ companyId, name, email }) {
  const nameKey = `${companyId} ${createSortKey(name)}`;
  return getIdentifierOrNameKeys(email && `${nameKey} ${email.toLowerCase()}`, nameKey);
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

  getDuplicateKeys,

  isStored({ database, orgId }, contact) {
    const { companyId, name } = contact;
    return isDuplicateOfAny(
      contact,
      listContactsByName(database, { orgId, companyId, name }),
      getDuplicateKeys,
    );
  },

  createRecord: createContact,
};
