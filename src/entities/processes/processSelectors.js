import { createSelector } from '@reduxjs/toolkit';

import { compareByDueTime } from './processList';
import { isAwaitingApproval, isAwaitingUser } from './processState';
import { selectRecords } from '../../sync/overlay';

const selectRunningProcesses = createSelector(
  [state => selectRecords(state, 'process')],
  processes => processes.filter(process => process.status === 'running'),
);

export const selectRunningProcessByTargetId = createSelector(
  [selectRunningProcesses],
  processes =>
    new Map(
      processes.filter(process => process.targetId).map(process => [process.targetId, process]),
    ),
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
