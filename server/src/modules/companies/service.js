import {
  buildCompany,
  COMPANY_FIELDS,
  editCompany,
  validateCompany,
} from '@parafa/domain/companies';
import { normalizePhoneField } from '@parafa/domain/phones';
import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { propagateCompanyName } from './propagateCompanyName.js';
import { deleteCompanyRow, saveCompany } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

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

function getCompanyForWrite(context, id, baseUpdatedAt) {
  const company = getReadableRecord(context, 'company', id);
  assertNoConflict(context, 'company', id, baseUpdatedAt);
  return company;
}

export function updateCompany(context, id, input) {
  const previous = getCompanyForWrite(context, id, input.baseUpdatedAt);
  const company = editCompany(previous, normalizePhoneField(input, parsePhoneNumberFromString));
  assertValid(validateCompany(company, parsePhoneNumberFromString));

  const fields = getChangedFields(previous, company, COMPANY_FIELDS);
  if (!hasFields(fields)) return;
  saveCompany(context.database, company);
  if ('name' in fields) propagateCompanyName(context.database, company);
  logWrite(context, { entity: 'company', id, action: 'update', fields });
}

function setActive(context, company, active) {
  if (company.active === active) return;
  saveCompany(context.database, { ...company, active });
  const action = active ? 'unarchive' : 'archive';
  logWrite(context, { entity: 'company', id: company.id, action, fields: { active } });
}

export function archiveCompany(context, id, { baseUpdatedAt }) {
  setActive(context, getCompanyForWrite(context, id, baseUpdatedAt), false);
}

export function unarchiveCompany(context, id, { baseUpdatedAt }) {
  setActive(context, getCompanyForWrite(context, id, baseUpdatedAt), true);
}

export function deleteCompany(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'company', id, baseUpdatedAt },
    { saveRecord: saveCompany, deleteRow: deleteCompanyRow },
  );
}
