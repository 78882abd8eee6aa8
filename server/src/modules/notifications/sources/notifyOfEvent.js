import { notifyUsers } from '../notifyUsers.js';

export function notifyOfEvent(context, { id, action, fields }) {
  if (action === 'transfer') return;
  notifyUsers(context, fields.attendeeIds ?? [], {
    kind: 'event_invitation',
    targetType: 'event',
    targetId: id,
  });
}
