import {
  ACTIVITY_FIELDS,
  buildActivity,
  canChangeActivity,
  editActivity,
  validateActivity,
} from '@parafa/domain/activities';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';

import { deleteActivityRow, saveActivity } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import {
  checkReference,
  findReadableRecord,
  getReadableRecord,
} from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, toUtcTimestamp } from '../../records/writeGuards.js';

function getOwnActivity(context, id, baseUpdatedAt) {
  const activity = getReadableRecord(context, 'activity', id);
  assertPermitted(canChangeActivity(context.user, activity), `change activity ${id}`);
  assertNoConflict(context, 'activity', id, baseUpdatedAt);
  return activity;
}

function normalizeTime(input) {
  return { ...input, at: input.at && toUtcTimestamp(input.at, 'at') };
}

function checkContact(context, { companyId, contactId }) {
  if (contactId === null) return null;
  const contact = findReadableRecord(context, 'contact', contactId);
  return contact?.companyId === companyId ? null : 'not_found';
}

function commitActivity(context, { action, previous, activity }) {
  const fields = getChangedFields(previous, activity, ACTIVITY_FIELDS);
  // A contact may have moved to another company since, which must not block a correction of the text.
  const hasNewLink = 'companyId' in fields || 'contactId' in fields;
  assertValid([
    ...validateActivity(activity),
    ...collectErrors({
      companyId: checkReference(context, 'company', activity.companyId),
      contactId: hasNewLink && checkContact(context, activity),
    }),
  ]);

  if (!hasFields(fields)) return;
  saveActivity(context.database, { ...activity, orgId: context.orgId });
  logWrite(context, { entity: 'activity', id: activity.id, action, fields });
}

export function createActivity(context, input) {
  assertIdUnused(context, 'activity', input.id);
  const activity = buildActivity(normalizeTime(input), context);
  commitActivity(context, { action: 'create', previous: {}, activity });
}

export function updateActivity(context, id, input) {
  const previous = getOwnActivity(context, id, input.baseUpdatedAt);
  const activity = editActivity(previous, normalizeTime(input));
  commitActivity(context, { action: 'update', previous, activity });
}

export function deleteActivity(context, id, { baseUpdatedAt }) {
  getOwnActivity(context, id, baseUpdatedAt);
  logDeletion(context, { entity: 'activity', id });
  deleteActivityRow(context.database, id);
}
