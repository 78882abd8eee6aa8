import { COMPANY_FIELDS, editCompany, validateCompany } from '@parafa/domain/companies';
import { normalizePhoneField } from '@parafa/domain/phones';
import { pickFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { buildFormChanges } from '../../sync/changes';

export function toCompanyValues(company) {
  return Object.fromEntries(COMPANY_FIELDS.map(name => [name, company[name] ?? '']));
}

/** Updates `record`, or without one creates a company with `id`. */
export function prepareCompanySave(values, { id, record }) {
  const company = editCompany(record, normalizePhoneField(values, parsePhoneNumberFromString));
  return {
    label: company.name,
    changes: buildFormChanges('company', pickFields(company, COMPANY_FIELDS), { id, record }),
    errors: validateCompany(company, parsePhoneNumberFromString),
  };
}
