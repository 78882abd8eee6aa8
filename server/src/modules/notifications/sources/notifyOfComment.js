import { findComment } from '../../comments/repository.js';
import { notifyUsers } from '../notifyUsers.js';

/** By target type, the users whose record it is. */
const OWNER_QUERIES = {
  document: 'SELECT owner_id, addressee_id FROM documents WHERE id = @targetId',
  expense_claim: 'SELECT user_id FROM expense_claims WHERE id = @targetId',
  process: 'SELECT owner_id, requester_id FROM processes WHERE id = @targetId',
  task: 'SELECT creator_id, assignee_id FROM tasks WHERE id = @targetId',
};

/** Both kinds have the comment's id as their key, so a mentioned owner gets only the mention. */
export function notifyOfComment(context, { id, action }) {
  const { targetType, targetId, mentionedUserIds } = findComment(context.database, id);
  const occurrence = { targetType, targetId, occurrenceKey: id };
  notifyUsers(context, mentionedUserIds, { ...occurrence, kind: 'mention' });
  if (action !== 'create') return;

  const ownerIds = Object.values(context.database.getRow(OWNER_QUERIES[targetType], { targetId }));
  notifyUsers(context, ownerIds, { ...occurrence, kind: 'comment' });
}
