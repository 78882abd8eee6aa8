import { insertNotification } from './repository.js';

/**
 * Skips the acting user and empty entries of `recipientIds`. Access is checked on each read, so a
 * recipient who may not read the target sees nothing.
 *
 * @param {{ kind: string, targetType: string, targetId: string, occurrenceKey?: string }} notification
 *   Without an `occurrenceKey`, each recipient gets the `kind` once for the target.
 */
export function notifyUsers(context, recipientIds, notification) {
  const { occurrenceKey = notification.kind } = notification;
  for (const recipientId of recipientIds) {
    if (recipientId && recipientId !== context.userId) {
      insertNotification(context, { ...notification, occurrenceKey, recipientId });
    }
  }
}
