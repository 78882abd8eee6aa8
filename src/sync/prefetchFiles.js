import { listAttachments } from '@parafa/domain/attachments';
import { getActiveStep } from '@parafa/domain/processes';

import { selectRecord, selectRecords } from './overlay';

function listFilesToApprove(state) {
  const waitingProcesses = selectRecords(state, 'process').filter(process => {
    const step = process.status === 'running' && getActiveStep(process);
    return step && step.kind === 'approval' && step.assigneeId === state.userId;
  });
  return waitingProcesses
    .map(process => selectRecord(state, 'document', process.targetId))
    .filter(Boolean)
    .flatMap(document => listAttachments(document).map(attachment => attachment.versions[0]));
}

/** Downloads the files of the user's waiting approvals, so that they can decide offline. */
export async function prefetchFiles({ store, files, canSend }) {
  for (const file of listFilesToApprove(store.getState())) {
    if (!canSend()) return;
    // A failed download is tried again after the next pull, or when the user opens the file.
    await Promise.allSettled([files.getLocalUri(file)]);
  }
}
