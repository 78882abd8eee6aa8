import { COMPANY_FIELDS, editCompany, validateCompany } from '@parafa/domain/companies';
import { normalizePhoneField } from '@parafa/domain/phones';
import { getChangedFields, pickFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { buildCreate, buildUpdate } from '../../sync/changes';

export function toCompanyValues(company) {
  return Object.fromEntries(COMPANY_FIELDS.map(name => [name, company[name] ?? '']));
}

/** Updates `record`, or without one creates a company with `id`. */
export function prepareCompanySave(values, { id, record }) {
  const company = editCompany(record, normalizePhoneField(values, parsePhoneNumberFromString));
  const change = record
    ? buildUpdate('company', record, getChangedFields(record, company, COMPANY_FIELDS))
    : buildCreate('company', id, pickFields(company, COMPANY_FIELDS));
  return {
    label: company.name,
    changes: [change],
    errors: validateCompany(company, parsePhoneNumberFromString),
  };
}
