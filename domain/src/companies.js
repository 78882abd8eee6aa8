import { checkPhone, getPhoneSearchValues } from './phones.js';
import { pickFields } from './records.js';
import { checkName, checkRequiredName, collectErrors, isBlank, trimToNull } from './validation.js';

export const COMPANY_FIELDS = ['name', 'taxId', 'phone', 'address'];

const TAX_ID_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];

/** Removes spaces, dashes and a `PL` prefix. */
export function normalizeTaxId(taxId) {
  return isBlank(taxId) ? null : taxId.replace(/[\s‐-―-]/g, '').replace(/^PL/i, '');
}

export function isTaxId(text) {
  return /^\d{10}$/.test(text);
}

export function hasValidTaxIdChecksum(taxId) {
  const weightedSum = TAX_ID_WEIGHTS.reduce((sum, weight, index) => sum + weight * taxId[index], 0);
  return weightedSum % 11 === Number(taxId[9]);
}

export function editCompany(company, input) {
  const edited = { ...company, ...pickFields(input, COMPANY_FIELDS) };
  return {
    ...edited,
    name: edited.name.trim(),
    taxId: normalizeTaxId(edited.taxId),
    phone: trimToNull(edited.phone),
    address: trimToNull(edited.address),
  };
}

export function buildCompany(input, { userId, now }) {
  return editCompany({ id: input.id, ownerId: userId, active: true, createdAt: now }, input);
}

/** @param {import('./phones.js').ParsePhoneNumber} parsePhoneNumber */
export function validateCompany(company, parsePhoneNumber) {
  return collectErrors({
    name: checkRequiredName(company.name),
    taxId: company.taxId !== null && !isTaxId(company.taxId) && 'invalid_tax_id',
    phone: checkPhone(company.phone, parsePhoneNumber),
    address: checkName(company.address),
  });
}

export function getCompanySearchValues(company) {
  return [company.name, company.taxId, company.address, ...getPhoneSearchValues(company.phone)];
}
