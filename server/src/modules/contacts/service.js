import {
  buildContact,
  CONTACT_FIELDS,
  editContact,
  validateContact,
} from '@parafa/domain/contacts';
import { normalizePhoneField } from '@parafa/domain/phones';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { deleteContactRow, saveContact } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import { checkReference, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { detachContactFromActivities } from '../activities/repository.js';

function commitContact(context, { action, previous, contact }) {
  assertValid([
    ...validateContact(contact, parsePhoneNumberFromString),
    ...collectErrors({ companyId: checkReference(context, 'company', contact.companyId) }),
  ]);

  const fields = getChangedFields(previous, contact, CONTACT_FIELDS);
  if (!hasFields(fields)) return;
  saveContact(context.database, { ...contact, orgId: context.orgId });
  logWrite(context, { entity: 'contact', id: contact.id, action, fields });
}

export function createContact(context, input) {
  assertIdUnused(context, 'contact', input.id);
  const contact = buildContact(normalizePhoneField(input, parsePhoneNumberFromString), context);
  commitContact(context, { action: 'create', previous: {}, contact });
}

export function updateContact(context, id, input) {
  const previous = getReadableRecord(context, 'contact', id);
  assertNoConflict(context, 'contact', id, input.baseUpdatedAt);
  const contact = editContact(previous, normalizePhoneField(input, parsePhoneNumberFromString));
  commitContact(context, { action: 'update', previous, contact });
}

/** The contact's activities stay on the company's timeline. */
export function deleteContact(context, id, { baseUpdatedAt }) {
  const contact = getReadableRecord(context, 'contact', id);
  assertNoConflict(context, 'contact', id, baseUpdatedAt);

  detachContactFromActivities(context.database, contact);
  logDeletion(context, { entity: 'contact', id });
  deleteContactRow(context.database, id);
}
