import { resolveApproverId } from '@parafa/domain/assignees';
import { applyReassignment, getActiveStep } from '@parafa/domain/processes';

import { commitProcess } from './commitProcess.js';
import { findProcess, listProcessIdsAwaitingRole } from './repository.js';
import { listActiveUsers } from '../users/repository.js';

/** Hands each approval that a demoted user held by their role to its requester's approver. */
export function rerouteApprovals(context, demotedUserId) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);

  for (const id of listProcessIdsAwaitingRole(database, demotedUserId)) {
    const previous = findProcess(database, id);
    const step = getActiveStep(previous);
    const assigneeId = resolveApproverId(previous.requesterId, activeUsers);
    commitProcess(context, {
      action: 'transfer',
      process: applyReassignment(previous, { stepId: step.id, assigneeId }, context),
      fields: { stepName: step.name, assigneeId },
    });
  }
}
