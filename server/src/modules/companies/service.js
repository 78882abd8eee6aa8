import {
  buildCompany,
  COMPANY_FIELDS,
  editCompany,
  validateCompany,
} from '@parafa/domain/companies';
import { normalizePhoneField } from '@parafa/domain/phones';
import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { saveCompany } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { propagateCounterpartyName } from '../documents/repository.js';

export function createCompany(context, input) {
  assertIdUnused(context, 'company', input.id);
  const company = buildCompany(normalizePhoneField(input, parsePhoneNumberFromString), context);
  assertValid(validateCompany(company, parsePhoneNumberFromString));

  saveCompany(context.database, { ...company, orgId: context.orgId });
  logWrite(context, {
    entity: 'company',
    id: company.id,
    action: 'create',
    fields: pickFields(company, COMPANY_FIELDS),
  });
}

export function updateCompany(context, id, input) {
  const previous = getReadableRecord(context, 'company', id);
  assertNoConflict(context, 'company', id, input.baseUpdatedAt);
  const company = editCompany(previous, normalizePhoneField(input, parsePhoneNumberFromString));
  assertValid(validateCompany(company, parsePhoneNumberFromString));

  const fields = getChangedFields(previous, company, COMPANY_FIELDS);
  if (!hasFields(fields)) return;
  saveCompany(context.database, company);
  if ('name' in fields) propagateCounterpartyName(context.database, company);
  logWrite(context, { entity: 'company', id, action: 'update', fields });
}
