import { suspendStatus } from '@parafa/domain/documents';

/** A queued process start changes only the process, so the document's own status lags until it syncs. */
export function applyRunningProcess(document, runningProcess) {
  return runningProcess ? suspendStatus(document, 'in_workflow') : document;
}
