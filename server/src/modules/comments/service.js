import {
  buildComment,
  canChangeComment,
  editComment,
  validateComment,
} from '@parafa/domain/comments';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';

import { deleteCommentRow, listCommentIds, saveComment } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import { checkReferences, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function getOwnComment(context, id, baseUpdatedAt) {
  const comment = getReadableRecord(context, 'comment', id);
  assertPermitted(canChangeComment(context.user, comment), `change comment ${id}`);
  assertNoConflict(context, 'comment', id, baseUpdatedAt);
  return comment;
}

function commitComment(context, { action, previous, comment }) {
  assertValid([
    ...validateComment(comment),
    ...collectErrors({
      mentionedUserIds: checkReferences(context, 'user', comment.mentionedUserIds),
    }),
  ]);

  const fields = getChangedFields(previous, comment, ['body', 'mentionedUserIds']);
  if (!hasFields(fields)) return;
  saveComment(context.database, { ...comment, orgId: context.orgId });
  logWrite(context, { entity: 'comment', id: comment.id, action, fields });
}

function removeComment(context, id) {
  logDeletion(context, { entity: 'comment', id });
  deleteCommentRow(context.database, id);
}

export function createComment(context, input) {
  getReadableRecord(context, input.targetType, input.targetId);
  assertIdUnused(context, 'comment', input.id);
  commitComment(context, { action: 'create', previous: {}, comment: buildComment(input, context) });
}

export function updateComment(context, id, input) {
  const previous = getOwnComment(context, id, input.baseUpdatedAt);
  commitComment(context, { action: 'update', previous, comment: editComment(previous, input) });
}

export function deleteComment(context, id, { baseUpdatedAt }) {
  getOwnComment(context, id, baseUpdatedAt);
  removeComment(context, id);
}

export function deleteCommentsOfTarget(context, target) {
  for (const id of listCommentIds(context.database, target)) removeComment(context, id);
}
