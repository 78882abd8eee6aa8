import { isClaimEditable } from '@parafa/domain/claimFlow';
import { getChangedFields } from '@parafa/domain/records';

import { republishMatchingClaims } from './duplicates.js';
import { indexClaim, saveClaim, saveLines } from './repository.js';
import { logWrite } from '../../records/logWrite.js';
import { routeClaim } from '../absences/routing.js';
import { setFileUses } from '../files/repository.js';

const AUDITED_FIELDS = [
  'title',
  'status',
  'totalGross',
  'reimbursableAmount',
  'approverId',
  'absentUserId',
  'rejectReason',
];

/**
 * Saves `claim` and logs the fields in which it differs from `previous`, with any `details`.
 * `previous` is absent for a new claim. A substitute replaces an approver who is out of office.
 */
export function commitClaim(context, { action, previous, claim: unrouted, details }) {
  const { database, orgId } = context;
  const claim = routeClaim(context, unrouted);
  const record = { entity: 'expense_claim', id: claim.id };
  const hasNewLines = claim.lines !== previous?.lines;

  saveClaim(database, { ...claim, orgId });
  if (hasNewLines) {
    saveLines(database, { ...claim, orgId });
    setFileUses(database, record, claim.lines.map(line => line.receiptKey).filter(Boolean));
  }
  if (hasNewLines || claim.title !== previous.title) indexClaim(database, claim);
  if (previous && isClaimEditable(previous) !== isClaimEditable(claim)) {
    republishMatchingClaims(context, claim.id);
  }

  const fields = { ...getChangedFields(previous ?? {}, claim, AUDITED_FIELDS), ...details };
  logWrite(context, { ...record, action, fields });
}
