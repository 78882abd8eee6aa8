import {
  deleteNotifications,
  markTargetRead,
  republishNotifications,
  NOTIFIED_ENTITIES,
} from './repository.js';
import { notifyOfClaim } from './sources/notifyOfClaim.js';
import { notifyOfComment } from './sources/notifyOfComment.js';
import { notifyOfDocument } from './sources/notifyOfDocument.js';
import { notifyOfEvent } from './sources/notifyOfEvent.js';
import { notifyOfProcess } from './sources/notifyOfProcess.js';
import { notifyOfTask } from './sources/notifyOfTask.js';
import { findComment } from '../comments/repository.js';

/** By entity. Each takes the context and the write that `logWrite` has just logged. */
const SOURCES = {
  comment: notifyOfComment,
  document: notifyOfDocument,
  event: notifyOfEvent,
  expense_claim: notifyOfClaim,
  process: notifyOfProcess,
  task: notifyOfTask,
};

/** These reach records that the acting user has not looked at. */
const BULK_ACTIONS = ['transfer', 'substitute'];

export function notifyOfWrite(context, { entity, id, action, fields = {} }) {
  const isDirectChange = action !== 'create' && !BULK_ACTIONS.includes(action);
  if (isDirectChange && NOTIFIED_ENTITIES.includes(entity)) markTargetRead(context, id);
  // A notification shows its target's current title.
  if (action !== 'create' && 'title' in fields) {
    republishNotifications(context, { targetType: entity, targetId: id });
  }
  SOURCES[entity]?.(context, { id, action, fields });
}

/** Call it before deleting the record's row. */
export function deleteNotificationsOfRecord(context, { entity, id }) {
  if (entity === 'comment') {
    const { targetType, targetId } = findComment(context.database, id);
    deleteNotifications(context, { targetType, targetId, occurrenceKey: id });
  } else if (NOTIFIED_ENTITIES.includes(entity)) {
    deleteNotifications(context, { targetType: entity, targetId: id });
  }
}
