import { MAX_MENTION_COUNT } from './limits.js';
import { checkRequiredText, collectErrors } from './validation.js';

export function editComment(comment, input) {
  const mentionedUserIds = [...new Set(input.mentionedUserIds ?? comment.mentionedUserIds)];
  return { ...comment, body: input.body.trim(), mentionedUserIds };
}

export function buildComment(input, { userId, now }) {
  const { id, targetType, targetId } = input;
  return editComment({ id, targetType, targetId, authorId: userId, createdAt: now }, input);
}

export function validateComment({ body, mentionedUserIds }) {
  const hasTooManyMentions = mentionedUserIds.length > MAX_MENTION_COUNT;
  return collectErrors({
    body: checkRequiredText(body) ?? (hasTooManyMentions && 'too_many_mentions'),
  });
}

export function canChangeComment(user, comment) {
  return comment.authorId === user.id;
}
