import { listAttachments } from '@parafa/domain/attachments';
import { isClaimAwaitingUser, OPEN_CLAIM_STATUSES } from '@parafa/domain/claimFlow';
import { getActiveStep } from '@parafa/domain/processes';

import { selectRecord, selectRecords } from './overlay';

function listTargetsToApprove(state, targetType) {
  const waitingProcesses = selectRecords(state, 'process').filter(process => {
    const step = process.status === 'running' && getActiveStep(process);
    return step && step.kind === 'approval' && step.assigneeId === state.userId;
  });
  return waitingProcesses
    .map(process => selectRecord(state, targetType, process.targetId))
    .filter(Boolean);
}

function listFiles(state) {
  const { userId } = state;
  const claims = selectRecords(state, 'expense_claim');
  const openClaims = [
    ...listTargetsToApprove(state, 'expense_claim'),
    ...claims.filter(claim => isClaimAwaitingUser(claim, userId)),
    ...claims.filter(
      claim => claim.userId === userId && OPEN_CLAIM_STATUSES.includes(claim.status),
    ),
  ];
  return [
    ...listTargetsToApprove(state, 'document')
      .flatMap(listAttachments)
      .map(attachment => attachment.versions[0]),
    ...openClaims.flatMap(claim => claim.lines.map(line => line.receipt).filter(Boolean)),
  ];
}

/** Downloads the files of the user's waiting approvals and open claims, so that they work offline. */
export async function prefetchFiles({ store, files, canSend }) {
  for (const file of listFiles(store.getState())) {
    if (!canSend()) return;
    // A failed download is tried again after the next pull, or when the user opens the file.
    await Promise.allSettled([files.getLocalUri(file)]);
  }
}
