import {
  buildEvent,
  canManageEvent,
  editEvent,
  EVENT_FIELDS,
  validateEvent,
} from '@parafa/domain/events';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';

import { deleteEventRow, saveEvent } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import { normalizePeriod } from '../../records/periodInput.js';
import { checkReferences, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';
import { cancelEventBooking, getSlotOptions, saveEventBooking } from '../bookings/service.js';

const AUDITED_FIELDS = [...EVENT_FIELDS, 'ownerId'];

/** Saves the event and its booking. An overlap throws, which rolls both back. */
export function commitEvent(context, { action, previous, event }) {
  const fields = getChangedFields(previous, event, AUDITED_FIELDS);
  if (!hasFields(fields)) return;

  saveEvent(context.database, { ...event, orgId: context.orgId });
  logWrite(context, { entity: 'event', id: event.id, action, fields });
  if (event.resourceId === null) cancelEventBooking(context, event.id);
  else saveEventBooking(context, event);
}

function assertValidEvent(context, event, previous) {
  assertValid([
    ...validateEvent(event, { previous, ...getSlotOptions(context, event) }),
    ...collectErrors({ attendeeIds: checkReferences(context, 'user', event.attendeeIds) }),
  ]);
}

function getManagedEvent(context, id, baseUpdatedAt) {
  const event = getReadableRecord(context, 'event', id);
  assertPermitted(canManageEvent(context.user, event), `change event ${id}`);
  assertNoConflict(context, 'event', id, baseUpdatedAt);
  return event;
}

export function createEvent(context, input) {
  assertIdUnused(context, 'event', input.id);
  const event = buildEvent(normalizePeriod(input), context);
  assertValidEvent(context, event, {});
  commitEvent(context, { action: 'create', previous: {}, event });
}

export function updateEvent(context, id, input) {
  const previous = getManagedEvent(context, id, input.baseUpdatedAt);
  const event = editEvent(previous, normalizePeriod(input));
  assertValidEvent(context, event, previous);
  commitEvent(context, { action: 'update', previous, event });
}

export function deleteEvent(context, id, { baseUpdatedAt }) {
  getManagedEvent(context, id, baseUpdatedAt);
  cancelEventBooking(context, id);
  logDeletion(context, { entity: 'event', id });
  deleteEventRow(context.database, id);
}
