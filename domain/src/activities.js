import { pickFields } from './records.js';
import { checkRequired, checkRequiredText, collectErrors } from './validation.js';

export const ACTIVITY_TYPES = ['call', 'meeting', 'note', 'email'];
export const ACTIVITY_FIELDS = ['companyId', 'contactId', 'type', 'body', 'at'];

export function editActivity(activity, input) {
  const edited = { ...activity, ...pickFields(input, ACTIVITY_FIELDS) };
  return { ...edited, body: edited.body.trim() };
}

export function buildActivity(input, { userId, now }) {
  return editActivity({ id: input.id, contactId: null, at: now, userId, createdAt: now }, input);
}

export function validateActivity(activity) {
  return collectErrors({
    companyId: checkRequired(activity.companyId),
    body: checkRequiredText(activity.body),
    at: checkRequired(activity.at),
  });
}

export function canChangeActivity(user, activity) {
  return activity.userId === user.id;
}
