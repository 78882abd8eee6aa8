import { notifyUsers } from '../notifyUsers.js';
import { deleteNotifications, markObsoleteRequestsRead } from '../repository.js';

const RESULT_KINDS = { approved: 'claim_approved', rejected: 'claim_rejected', paid: 'claim_paid' };

export function notifyOfClaim(context, { id, action, fields }) {
  // A process that ends without an outcome changes neither field, but the approver decides again.
  const isNotifiable = action === 'finish-workflow' || 'status' in fields || 'approverId' in fields;
  if (action === 'create' || !isNotifiable) return;

  const { status, userId, approverId, isInProcess, historyLength } = context.database.getRow(
    `SELECT status, user_id AS userId, approver_id AS approverId, is_in_process AS isInProcess,
       json_array_length(history) AS historyLength
     FROM expense_claims WHERE id = @id`,
    { id },
  );
  const target = { targetType: 'expense_claim', targetId: id };
  const occurrence = { ...target, occurrenceKey: `${status}/${historyLength}` };
  const responsibleUserId = status === 'submitted' ? approverId : null;
  markObsoleteRequestsRead(context, { ...target, responsibleUserId });

  if (status === 'draft') {
    // Otherwise the withdrawn request would show again beside that of the next submission.
    deleteNotifications(context, { ...target, kind: 'claim_assigned' });
  } else if (status !== 'submitted') {
    const kind = action === 'return' ? 'claim_returned' : RESULT_KINDS[status];
    notifyUsers(context, [userId], { ...occurrence, kind });
  } else if (!isInProcess) {
    notifyUsers(context, [approverId], { ...occurrence, kind: 'claim_assigned' });
  }
}
