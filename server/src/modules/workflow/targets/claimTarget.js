import { applyClaimCommand, getProcessLock, isClaimReviewer } from '@parafa/domain/claimFlow';

import { assertPermitted } from '../../../http/errors.js';
import { getReadableRecord } from '../../../records/readableRecords.js';
import { assertState } from '../../../records/writeGuards.js';
import { commitClaim } from '../../claims/commitClaim.js';
import { findClaim } from '../../claims/repository.js';

const OUTCOME_ACTIONS = { approved: 'approve', rejected: 'reject' };

/** The history names whoever gave the last decision, even if task steps followed it. */
function applyOutcome(claim, { outcome, process }, now) {
  const step = process.steps.findLast(({ status }) => status === outcome);
  const input = { reason: step.comment, isByProcess: true };
  return applyClaimCommand(claim, OUTCOME_ACTIONS[outcome], input, {
    userId: step.finishedBy,
    now,
  });
}

/** @type {import('./index.js').WorkflowTarget} */
export const claimTarget = {
  lockTarget(context, id) {
    const previous = getReadableRecord(context, 'expense_claim', id);
    assertPermitted(isClaimReviewer(context.user, previous), `start a process on claim ${id}`);
    assertState(getProcessLock(previous), 'claim', previous);

    const claim = { ...previous, isInProcess: true };
    commitClaim(context, { action: 'start-workflow', previous, claim });
    return { title: claim.title, requesterId: claim.userId };
  },

  releaseTarget(context, id, result) {
    const previous = findClaim(context.database, id);
    const released = { ...previous, isInProcess: false };
    const claim = result.outcome ? applyOutcome(released, result, context.now) : released;
    commitClaim(context, { action: 'finish-workflow', previous, claim });
  },
};
