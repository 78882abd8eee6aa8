import { checkRequiredText, collectErrors } from './validation.js';

export function editComment(comment, input) {
  return { ...comment, body: input.body.trim() };
}

export function buildComment(input, { userId, now }) {
  const { id, targetType, targetId } = input;
  return editComment({ id, targetType, targetId, authorId: userId, createdAt: now }, input);
}

export function validateComment(comment) {
  return collectErrors({ body: checkRequiredText(comment.body) });
}

export function canChangeComment(user, comment) {
  return comment.authorId === user.id;
}
