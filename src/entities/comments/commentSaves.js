import { validateComment } from '@parafa/domain/comments';

import { buildCreate, buildDelete, buildUpdate } from '../../sync/changes';

/** Lets a failed change lead to the comment's target even when the comment is gone. */
function describeTarget({ targetType, targetId }) {
  return { localFields: { targetType, targetId } };
}

/** `comment` is the one being edited. Without it, the save creates one with `id` on the target. */
export function prepareCommentSave(values, { id, comment, targetType, targetId, label }) {
  const fields = { body: values.body.trim(), mentionedUserIds: values.mentionedUserIds };
  const change = comment
    ? buildUpdate('comment', comment, fields, describeTarget(comment))
    : buildCreate('comment', id, { targetType, targetId, ...fields });
  return { label, changes: [change], errors: validateComment(fields) };
}

export function buildCommentDeletion(comment, label) {
  return { label, changes: [{ ...buildDelete('comment', comment), ...describeTarget(comment) }] };
}
