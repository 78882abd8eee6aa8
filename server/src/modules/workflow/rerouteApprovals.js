import { resolveApproverId } from '@parafa/domain/assignees';
import { applyReassignment, getActiveStep, patchStep } from '@parafa/domain/processes';

import { commitProcess } from './commitProcess.js';
import { findProcess, listProcessIdsAwaitingApproval } from './repository.js';
import { getSubstitutionFields, routeProcess } from '../absences/routing.js';
import { listActiveUsers } from '../users/repository.js';

function replaceSubstitute(context, previous) {
  const process = routeProcess(context, previous);
  commitProcess(context, { action: 'substitute', process, fields: getSubstitutionFields(process) });
}

function transferApproval(context, previous, assigneeId) {
  const { id: stepId, name: stepName } = getActiveStep(previous);
  // The new assignee can be the substitute who already holds the step, which is no reassignment.
  const owned = patchStep(previous, stepId, { absentUserId: null });
  commitProcess(context, {
    action: 'transfer',
    process: applyReassignment(owned, { stepId, assigneeId }, context),
    fields: { stepName, assigneeId },
  });
}

/**
 * Hands each approval that a demoted user had by their role to its requester's approver, including
 * those that would return to them after an absence. One that they held as a substitute gets another.
 */
export function rerouteApprovals(context, userId) {
  const { database, orgId } = context;
  const activeUsers = listActiveUsers(database, orgId);

  for (const id of listProcessIdsAwaitingApproval(database, { orgId, userId })) {
    const process = findProcess(database, id);
    const { absentUserId, assigneeUserId, assigneeRole } = getActiveStep(process);
    if (absentUserId && absentUserId !== userId) {
      replaceSubstitute(context, process);
    } else if (assigneeUserId !== userId && assigneeRole !== 'employee') {
      transferApproval(context, process, resolveApproverId(process.requesterId, activeUsers));
    }
  }
}
