import { EVERYONE } from '../support/actors.js';
import { buildListRows, buildReadRows } from '../support/buildRows.js';

export const NOTIFICATION_ROWS = [
  ...buildListRows('listNotifications', 'notification'),
  ...buildReadRows('getNotification', ['notification']),
  // An id that is not the user's has no effect, so a queued change never fails on a deleted one.
  ...['markNotificationRead', 'markAllNotificationsRead'].map(operationId => ({
    operationId,
    record: 'notification',
    opaqueIds: ['params.id'],
    statuses: { 200: EVERYONE },
  })),
];
