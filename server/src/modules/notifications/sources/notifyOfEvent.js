import { SLOT_FIELDS } from '@parafa/domain/bookings';
import { listEventParticipantIds } from '@parafa/domain/events';

import { findEvent } from '../../events/repository.js';
import { notifyUsers } from '../notifyUsers.js';
import { deleteNotifications } from '../repository.js';

/** The notification opens the event as it is now, so it replaces that of an earlier change. */
function notifyOfNewSlot(context, target) {
  const event = findEvent(context.database, target.targetId);
  if (event.end <= context.now) return;
  const notification = { ...target, kind: 'event_changed' };
  deleteNotifications(context, notification);
  notifyUsers(context, listEventParticipantIds(event), notification);
}

export function notifyOfEvent(context, { id, action, fields }) {
  if (action === 'transfer') return;
  const target = { targetType: 'event', targetId: id };
  notifyUsers(context, fields.attendeeIds ?? [], { ...target, kind: 'event_invitation' });
  if (action === 'update' && SLOT_FIELDS.some(field => field in fields)) {
    notifyOfNewSlot(context, target);
  }
}
