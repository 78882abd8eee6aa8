import { ACTIVITY_FIELDS, editActivity, validateActivity } from '@parafa/domain/activities';
import { CONTACT_FIELDS, editContact, validateContact } from '@parafa/domain/contacts';
import { normalizeAmountInput } from '@parafa/domain/money';
import {
  buildOpportunity,
  OPPORTUNITY_FIELDS,
  validateOpportunity,
} from '@parafa/domain/opportunities';
import { normalizePhoneField } from '@parafa/domain/phones';
import { pickFields } from '@parafa/domain/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { buildFormChanges } from '../../sync/changes';

/*
 * Each `prepare…` function returns a form's SaveRequest with its validation `errors`. `target` is
 * `{ id, record }` from `useRecordForm`, and `company` is the record that `values.companyId` names.
 */

function buildChangesWithCompany(entity, fields, target, company) {
  const companyName = company?.name ?? target.record?.companyName ?? '';
  return buildFormChanges(entity, fields, target, { localFields: { companyName } });
}

export function prepareContactSave(values, target, company) {
  const contact = editContact({}, normalizePhoneField(values, parsePhoneNumberFromString));
  return {
    label: contact.name,
    changes: buildChangesWithCompany(
      'contact',
      pickFields(contact, CONTACT_FIELDS),
      target,
      company,
    ),
    errors: validateContact(contact, parsePhoneNumberFromString),
  };
}

export function prepareOpportunitySave(values, target, company) {
  const value = normalizeAmountInput(values.value);
  const opportunity = buildOpportunity({ ...values, value }, {});
  return {
    label: opportunity.title,
    changes: buildChangesWithCompany(
      'opportunity',
      pickFields(opportunity, OPPORTUNITY_FIELDS),
      target,
      company,
    ),
    errors: validateOpportunity(opportunity),
  };
}

export function prepareActivitySave(values, target, label) {
  const activity = editActivity({}, values);
  return {
    label,
    changes: buildFormChanges('activity', pickFields(activity, ACTIVITY_FIELDS), target),
    errors: validateActivity(activity),
  };
}
