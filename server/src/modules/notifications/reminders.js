import { PAYABLE_STATUSES } from '@parafa/domain/invoicePayments';
import { addMilliseconds } from '@parafa/domain/periods';

import { insertNotification } from './repository.js';
import { toSqlList } from '../../db/toSqlList.js';
import { getLocalDate } from '../organisations/localTime.js';

const DUE_SOON_MS = 24 * 60 * 60 * 1000;
/** A claim has no due date of its own, so it is due this long after its submission. */
const CLAIM_DECISION_DAYS = 5;
const INVOICE_NOTICE_DAYS = 3;
const CONTRACT_NOTICE_DAYS = 30;

/**
 * Turns a query for open work into one for its reminders. Work is due soon only after half of its
 * time, so that a short deadline gives no reminder straight after the assignment.
 */
function buildWorkQuery(kindPrefix, targetType, openWorkSql) {
  return `SELECT kind, '${targetType}' AS targetType, targetId, recipientId,
      kind || '/' || deadlineKey AS occurrenceKey
    FROM (SELECT *, iif(dueAt < @now, '${kindPrefix}_overdue', '${kindPrefix}_due_soon') AS kind
      FROM (${openWorkSql}) WHERE dueAt <= @dueSoonUntil
        AND (dueAt < @now OR 2 * julianday(@now) >= julianday(startedAt) + julianday(dueAt)))`;
}

function buildDocumentQuery(type, noticeDays, recipientColumn) {
  return `SELECT '${type}_due_soon' AS kind, 'document' AS targetType, id AS targetId,
      ${recipientColumn} AS recipientId, 'due/' || due_date AS occurrenceKey
    FROM documents INDEXED BY documents_by_due_date
    WHERE org_id = @orgId AND due_date BETWEEN @today AND date(@today, '+${noticeDays} days')
      AND type = '${type}' AND status IN ${toSqlList(PAYABLE_STATUSES)}
      AND paid_at IS NULL`;
}

/** Each lists the reminders that apply now, whether or not they have been raised. */
export const REMINDER_QUERIES = [
  buildWorkQuery(
    'step',
    'process',
    `SELECT process_id AS targetId, assignee_id AS recipientId, activated_at AS startedAt,
       due_at AS dueAt, id AS deadlineKey
     FROM steps WHERE org_id = @orgId AND status = 'active'`,
  ),
  buildWorkQuery(
    'task',
    'task',
    `SELECT id AS targetId, assignee_id AS recipientId, created_at AS startedAt, due_at AS dueAt,
       due_at AS deadlineKey
     FROM tasks WHERE org_id = @orgId AND status = 'open'`,
  ),
  buildWorkQuery(
    'claim',
    'expense_claim',
    `SELECT id AS targetId, approver_id AS recipientId, submitted_at AS startedAt,
       strftime('%Y-%m-%dT%H:%M:%fZ', submitted_at, '+${CLAIM_DECISION_DAYS} days') AS dueAt,
       submitted_at AS deadlineKey
     FROM expense_claims WHERE org_id = @orgId AND status = 'submitted' AND NOT is_in_process`,
  ),
  ...['owner_id', 'addressee_id'].flatMap(recipientColumn => [
    buildDocumentQuery('invoice', INVOICE_NOTICE_DAYS, recipientColumn),
    buildDocumentQuery('contract', CONTRACT_NOTICE_DAYS, recipientColumn),
  ]),
];

/** Raises up to `limit` of the reminders that `reminderSql` lists, and returns their count. */
export function raiseReminders(context, reminderSql, limit) {
  const { database, orgId, now } = context;
  const reminders = database.getRows(
    `SELECT * FROM (${reminderSql}) AS reminder
     WHERE recipientId IS NOT NULL AND NOT EXISTS (SELECT 1 FROM notifications
       WHERE target_id = targetId AND recipient_id = recipientId AND occurrence_key = occurrenceKey)
     LIMIT @limit`,
    {
      orgId,
      now,
      limit,
      today: getLocalDate(context),
      dueSoonUntil: addMilliseconds(now, DUE_SOON_MS),
    },
  );
  for (const reminder of reminders) insertNotification(context, reminder);
  return reminders.length;
}
