import { isBlank } from '@parafa/domain/validation';

import { FIELD_FORMATTERS } from '../fields/fieldFormatters';

const STATUS_FIELDS = ['status', 'approvalStatus'];
/** Any other action's name already says what became of the status. */
const ACTIONS_WITH_STATUS = ['update', 'add-version', 'finish-workflow'];

/** An action without a text of its own reads as an edit. */
export function describeAction(t, { entity, action, subject }) {
  const prefix = entity === 'process' ? 'history.processAction' : 'history.action';
  const text = t([`${prefix}.${action}`, `history.action.${action}`, `${prefix}.update`], {
    context: entity,
  });
  return subject ? t('history.withSubject', { action: text, subject }) : text;
}

export function describeActor(t, getUserName, { userId, onBehalfOfId }) {
  if (!userId) return t('history.system');
  const name = getUserName(userId);
  return onBehalfOfId ? t('history.actedFor', { name, assignee: getUserName(onBehalfOfId) }) : name;
}

/**
 * The entry's changes in words. `oldText` is null for a field that had no value.
 *
 * @param {import('../../api/schema').HistoryEntry} entry
 * @param {import('../fields/fieldFormatters').FormatContext} context
 */
export function describeFieldChanges({ entity, action, changes }, context) {
  const formatters = FIELD_FORMATTERS[entity];
  return changes
    .filter(({ field }) => field in formatters)
    .filter(({ field }) => !STATUS_FIELDS.includes(field) || ACTIONS_WITH_STATUS.includes(action))
    .map(({ field, oldValue, newValue }) => ({
      label: context.t(`fields.label.${field}`),
      oldText: isBlank(oldValue) ? null : formatters[field](oldValue, context),
      newText: isBlank(newValue)
        ? context.t('history.empty')
        : formatters[field](newValue, context),
    }));
}
