import { EDITABLE_CLAIM_STATUSES } from '@parafa/domain/claimFlow';

import { moveToEndOfChangeLog } from '../../db/changeLog.js';
import { toSqlList } from '../../db/toSqlList.js';

/** The condition on `other` under which it looks like `line`, by the reason that it gives. */
const MATCH_CONDITIONS = {
  same_receipt: 'other.user_id = line.user_id AND other.receipt_sha256 = line.receipt_sha256',
  same_amount: `other.user_id = line.user_id AND other.date = line.date
    AND other.amount_gross = line.amount_gross AND other.currency = line.currency`,
};

/** A line of another claim counts only once that claim is locked, so that no mark reveals a draft. */
function buildReasonCase([reason, condition]) {
  return `WHEN EXISTS (
    SELECT 1 FROM expense_lines AS other
    WHERE ${condition} AND other.rowid != line.rowid AND (other.claim_id = line.claim_id
      OR (SELECT status FROM expense_claims AS parent WHERE parent.id = other.claim_id)
        NOT IN ${toSqlList(EDITABLE_CLAIM_STATUSES)})) THEN '${reason}'`;
}

/** The `duplicateReason` of the row that is aliased as `line`. */
export const DUPLICATE_REASON_SQL = `CASE ${Object.entries(MATCH_CONDITIONS).map(buildReasonCase).join(' ')} END`;

const SELECT_MATCHING_CLAIM_IDS = Object.values(MATCH_CONDITIONS)
  .map(
    condition => `SELECT other.claim_id FROM expense_lines AS line
      CROSS JOIN expense_lines AS other ON ${condition}
      WHERE line.claim_id = @id AND other.claim_id != @id`,
  )
  .join(' UNION ');

/** Sends the claims whose marks depend on claim `id` to each device again. */
export function republishMatchingClaims({ database, orgId }, id) {
  for (const matchingId of database.getValues(SELECT_MATCHING_CLAIM_IDS, { id })) {
    moveToEndOfChangeLog(database, { orgId, entity: 'expense_claim', id: matchingId });
  }
}
