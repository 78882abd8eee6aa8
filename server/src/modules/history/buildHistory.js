import { getChangedFields, pickFields } from '@parafa/domain/records';

import { HISTORY_FIELDS, LINE_HISTORY_FIELDS } from './historyFields.js';

function isUnset(value) {
  return !value || value.length === 0;
}

function listChanges(previous, next, fieldNames) {
  return Object.entries(getChangedFields(previous, next, fieldNames))
    .map(([field, newValue]) => ({ field, oldValue: previous[field] ?? null, newValue }))
    .filter(({ oldValue, newValue }) => !isUnset(oldValue) || !isUnset(newValue));
}

/** The record's values after the event. A claim's lines are under `lines`. */
function applyEvent(values, { entity, action, fields }) {
  const { line, lines = values.lines ?? [] } = fields;
  const otherLines = lines.filter(({ id }) => id !== line?.id);
  return {
    ...values,
    ...pickFields(fields, HISTORY_FIELDS[entity]),
    lines: action === 'save-line' ? [...otherLines, line] : otherLines,
  };
}

function createEntry({ entity, action, userId, occurredAt }, details) {
  const defaults = { onBehalfOfId: null, subject: null, comment: null, changes: [] };
  return { entity, action, userId, occurredAt, ...defaults, ...details };
}

/** The audit log has one action for both directions. Returned work has no `absentUserId`. */
function getEntryAction({ action }, absentUserId) {
  return action === 'substitute' && !absentUserId ? 'end-substitution' : action;
}

function createProcessEntry(event) {
  const { name, stepName, comment, reason, absentUserId, onBehalfOfId } = event.fields;
  return createEntry(event, {
    action: getEntryAction(event, absentUserId),
    onBehalfOfId: onBehalfOfId ?? null,
    subject: stepName ?? name ?? null,
    comment: comment ?? reason ?? null,
    changes: listChanges({}, event.fields, ['assigneeId', 'absentUserId', 'ownerId']),
  });
}

function createLineEntry(event, previous, changes) {
  const { line } = event.fields;
  const previousLine = previous.lines.find(({ id }) => id === line.id);
  return createEntry(event, {
    action: previousLine ? event.action : 'add-line',
    subject: line.description || line.route || null,
    changes: [...listChanges(previousLine ?? {}, line, LINE_HISTORY_FIELDS), ...changes],
  });
}

function createRecordEntry(event, previous, next) {
  const { entity, action, fields, userId } = event;
  const changes = listChanges(previous, next, HISTORY_FIELDS[entity]);
  if (fields.line) return createLineEntry(event, previous, changes);

  const isDecision = action === 'approve' || action === 'reject';
  const regularApproverId = next.absentUserId ?? next.approverId;
  return createEntry(event, {
    action: getEntryAction(event, next.absentUserId),
    onBehalfOfId: isDecision && userId !== regularApproverId ? regularApproverId : null,
    subject: fields.fileName ?? null,
    comment: fields.rejectReason ?? null,
    changes: [...listChanges({}, fields, ['versionNo']), ...changes],
  });
}

/** Withdrawing a claim makes it a draft, but happens while others can still read it. */
function isDraftEvent({ action }, values) {
  return values.status === 'draft' && action !== 'withdraw';
}

/**
 * Turns audit events, oldest first, into the entries that `readerId` may see. The events of a draft
 * are for its owner at the time. For anyone else, an old value is the last one that was not private.
 *
 * @param {{ readerId: string, claimantId?: string }} options A claim's owner is not in its events.
 */
export function buildHistory(events, { readerId, claimantId }) {
  const entries = [];
  let values = {};
  let visibleValues = {};

  for (const event of events) {
    if (event.entity === 'process') {
      entries.push(createProcessEntry(event));
      continue;
    }
    values = applyEvent(values, event);
    if (isDraftEvent(event, values) && (claimantId ?? values.ownerId) !== readerId) continue;

    // The process's own `create` event reports the start, with the template's name.
    if (event.action !== 'start-workflow') {
      entries.push(createRecordEntry(event, visibleValues, values));
    }
    visibleValues = values;
  }
  return entries;
}
