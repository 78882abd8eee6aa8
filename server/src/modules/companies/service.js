import {
  buildCompany,
  COMPANY_FIELDS,
  editCompany,
  validateCompany,
} from '@parafa/domain/companies';
import { normalizePhoneField } from '@parafa/domain/phones';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { propagateCompanyName } from './propagateCompanyName.js';
import { deleteCompanyRow, saveCompany } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function commitCompany(context, { action, previous, company }) {
  const fields = getChangedFields(previous, company, [...COMPANY_FIELDS, 'active']);
  if (!hasFields(fields)) return;
  saveCompany(context.database, { ...company, orgId: context.orgId });
  if (action === 'update' && 'name' in fields) propagateCompanyName(context.database, company);
  logWrite(context, { entity: 'company', id: company.id, action, fields });
}

export function createCompany(context, input) {
  assertIdUnused(context, 'company', input.id);
  const company = buildCompany(normalizePhoneField(input, parsePhoneNumberFromString), context);
  assertValid(validateCompany(company, parsePhoneNumberFromString));
  commitCompany(context, { action: 'create', previous: {}, company });
}

function getCompanyForWrite(context, id, baseUpdatedAt) {
  const company = getReadableRecord(context, 'company', id);
  assertNoConflict(context, 'company', id, baseUpdatedAt);
  return company;
}

export function updateCompany(context, id, input) {
  const previous = getCompanyForWrite(context, id, input.baseUpdatedAt);
  const company = editCompany(previous, normalizePhoneField(input, parsePhoneNumberFromString));
  assertValid(validateCompany(company, parsePhoneNumberFromString));
  commitCompany(context, { action: 'update', previous, company });
}

export function archiveCompany(context, id, { baseUpdatedAt }) {
  const previous = getCompanyForWrite(context, id, baseUpdatedAt);
  commitCompany(context, { action: 'archive', previous, company: { ...previous, active: false } });
}

export function unarchiveCompany(context, id, { baseUpdatedAt }) {
  const previous = getCompanyForWrite(context, id, baseUpdatedAt);
  commitCompany(context, { action: 'unarchive', previous, company: { ...previous, active: true } });
}

export function deleteCompany(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'company', id, baseUpdatedAt },
    { saveRecord: saveCompany, deleteRow: deleteCompanyRow },
  );
}
