import { checkNewAssignee, resolveApproverId, resolveAssigneeId } from './assignees.js';
import { getReassignmentFields, isStepOpen } from './processes.js';
import { canApprove, hasManagerCycle } from './users.js';
import { checkRequired, collectErrors } from './validation.js';

/**
 * The user who is being deactivated, and the active user who takes over their work.
 *
 * @typedef {{ leaver: object, successor: object }} Transfer
 */

function checkSuccessor(leaver, successorId, activeUsers) {
  if (successorId === leaver.id) return 'successor_is_leaver';
  const successor = activeUsers.find(user => user.id === successorId);
  if (!successor) return 'not_found';

  const hasOtherReports = activeUsers.some(
    user => user.managerId === leaver.id && user.id !== successorId,
  );
  return hasOtherReports && !canApprove(successor) ? 'successor_cannot_manage' : null;
}

export function validateDeactivation(leaver, { successorId }, activeUsers) {
  return collectErrors({
    successorId: checkRequired(successorId) ?? checkSuccessor(leaver, successorId, activeUsers),
  });
}

/** @param {Transfer} transfer */
export function replaceLeaver(userId, { leaver, successor }) {
  return userId === leaver.id ? successor.id : userId;
}

/** The successor, or the leaver's manager when `report` is the successor or is above them. */
export function resolveNewManagerId(report, { leaver, successor }, activeUsers) {
  const hasCycle = hasManagerCycle({ ...report, managerId: successor.id }, activeUsers);
  return hasCycle ? leaver.managerId : successor.id;
}

function resolveNewAssigneeId(step, process, successor, activeUsers) {
  if (step.status === 'waiting' && step.assigneeRole) {
    return resolveAssigneeId(step, process, activeUsers);
  }
  return checkNewAssignee(successor, step, process)
    ? resolveApproverId(process.requesterId, activeUsers)
    : successor.id;
}

/**
 * Reassigns the leaver's active and waiting steps. An approval that the successor may not decide
 * goes to the requester's approver, and a waiting step of a role is resolved again.
 *
 * @param {Transfer} transfer
 * @param {object[]} activeUsers Without the leaver.
 */
export function transferOpenSteps(process, { leaver, successor }, activeUsers, { userId, now }) {
  const steps = process.steps.map(step => {
    if (!isStepOpen(step) || step.assigneeId !== leaver.id) return step;

    const assigneeId = resolveNewAssigneeId(step, process, successor, activeUsers);
    return {
      ...step,
      ...getReassignmentFields(step, { toUserId: assigneeId, byUserId: userId, at: now }),
      assigneeUserId: step.assigneeUserId && assigneeId,
    };
  });
  return { ...process, steps };
}
