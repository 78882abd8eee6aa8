import { FINANCE_CLAIM_STATUSES } from '@parafa/domain/claimFlow';
import { hasFinanceAccess, isAdmin } from '@parafa/domain/users';

import { selectRecord, selectRecords } from '../../sync/overlay';
import { selectDocumentAccessProblem } from '../documents/documentAccess';

function selectManagerId(state, userId) {
  return selectRecord(state, 'user', userId)?.managerId;
}

function listParticipantIds({ steps }) {
  return steps.flatMap(step => [
    step.assigneeId,
    ...step.reassignments.map(({ fromUserId }) => fromUserId),
  ]);
}

function listFinanceUserIds(state) {
  return selectRecords(state, 'user')
    .filter(hasFinanceAccess)
    .map(user => user.id);
}

/** By entity, who reads a record besides admins. For display only: the server decides access. */
const READER_SELECTORS = {
  expense_claim: (state, claim) => [
    claim.userId,
    claim.approverId,
    selectManagerId(state, claim.userId),
    ...(FINANCE_CLAIM_STATUSES.includes(claim.status) ? listFinanceUserIds(state) : []),
    ...selectRecords(state, 'process')
      .filter(({ targetId }) => targetId === claim.id)
      .flatMap(listParticipantIds),
  ],
  process: (_state, process) => [
    process.startedBy,
    process.ownerId,
    ...listParticipantIds(process),
  ],
  task: (state, task) => [task.creatorId, task.assigneeId, selectManagerId(state, task.assigneeId)],
};

/**
 * Why the user cannot read the comment's target, as far as the cache tells, or null. `unshared` is
 * the case that the author can resolve by sharing a document.
 *
 * @returns {'draft' | 'unshared' | 'restricted' | null}
 */
export function selectMentionProblem(state, { targetType, targetId }, userId) {
  if (targetType === 'document') return selectDocumentAccessProblem(state, targetId, userId);

  const target = selectRecord(state, targetType, targetId);
  if (!target || !(targetType in READER_SELECTORS)) return null;
  if (target.status === 'draft') return 'draft';

  const readerIds = READER_SELECTORS[targetType](state, target);
  if (readerIds.includes(userId) || isAdmin(selectRecord(state, 'user', userId))) return null;
  // Whoever reads a process's target reads the process.
  return target.targetId ? selectMentionProblem(state, target, userId) : 'restricted';
}

/** The document whose sharing opens the comment's target to others, or null. */
export function selectShareableDocumentId(state, target) {
  const subject =
    target.targetType === 'process' ? selectRecord(state, 'process', target.targetId) : target;
  return subject?.targetType === 'document' ? subject.targetId : null;
}
