import { createSelector } from '@reduxjs/toolkit';

import { compareByDueTime } from './processList';
import { isAwaitingApproval, isAwaitingUser } from './processState';
import { selectRecords } from '../../sync/overlay';

function selectProcesses(state) {
  return selectRecords(state, 'process');
}

const selectRunningProcesses = createSelector([selectProcesses], processes =>
  processes.filter(process => process.status === 'running'),
);

export const selectRunningProcessByTargetId = createSelector(
  [selectRunningProcesses],
  processes =>
    new Map(
      processes.filter(process => process.targetId).map(process => [process.targetId, process]),
    ),
);

/** The targets whose status a queued start, decision or cancellation will change. */
export const selectPendingTargetIds = createSelector(
  [selectProcesses],
  processes =>
    new Set(processes.filter(process => process.isPending).map(({ targetId }) => targetId)),
);

/** The processes whose active step is the signed-in user's, the earliest due first. */
export const selectAwaitingProcesses = createSelector(
  [selectRunningProcesses, state => state.userId],
  (processes, userId) =>
    processes.filter(process => isAwaitingUser(process, userId)).sort(compareByDueTime),
);

export const selectAwaitingApprovals = createSelector(
  [selectAwaitingProcesses, state => state.userId],
  (processes, userId) => processes.filter(process => isAwaitingApproval(process, userId)),
);

export const selectAwaitingTargetIds = createSelector(
  [selectAwaitingProcesses],
  processes => new Set(processes.map(process => process.targetId).filter(Boolean)),
);
