import { suspendApproval } from '@parafa/domain/opportunities';

/** A queued process start changes only the process, so `approvalStatus` lags until it syncs. */
export function applyRunningProcess(opportunity, runningProcess) {
  return runningProcess ? suspendApproval(opportunity) : opportunity;
}
