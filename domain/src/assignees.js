import { canApprove, isAdmin } from './users.js';

/*
 * `activeUsers` holds the organisation's active users in the order that they were created.
 */

function findManager(activeUsers, userId) {
  const managerId = activeUsers.find(user => user.id === userId)?.managerId;
  return activeUsers.find(user => user.id === managerId);
}

/** A deactivated starter has no manager in `activeUsers`, so the step keeps the approver it has. */
function findStarterApprover(step, starterId, activeUsers) {
  const isStarterActive = activeUsers.some(user => user.id === starterId);
  if (isStarterActive) return findManager(activeUsers, starterId);
  return activeUsers.find(user => user.id === step.assigneeId && canApprove(user));
}

function findNominee(step, starterId, activeUsers) {
  if (step.assigneeUserId) return activeUsers.find(user => user.id === step.assigneeUserId);
  const approver =
    step.assigneeRole === 'approver'
      ? findStarterApprover(step, starterId, activeUsers)
      : undefined;
  return approver ?? activeUsers.find(user => user.role === step.assigneeRole);
}

/** The requester's manager, or else another admin. The requester only when there is neither. */
export function resolveApproverId(requesterId, activeUsers) {
  const approver =
    findManager(activeUsers, requesterId) ??
    activeUsers.find(user => isAdmin(user) && user.id !== requesterId);
  return approver?.id ?? requesterId;
}

export function resolveAssigneeId(step, { startedBy, requesterId }, activeUsers) {
  const assignee = findNominee(step, startedBy, activeUsers) ?? activeUsers.find(isAdmin);
  const isOwnApproval = step.kind === 'approval' && assignee.id === requesterId;
  return isOwnApproval ? resolveApproverId(requesterId, activeUsers) : assignee.id;
}

/** The error code that blocks reassigning `step` to `user`, or null. */
export function checkNewAssignee(user, step, process) {
  if (!user?.active) return 'not_found';
  if (user.id === step.assigneeId) return 'already_assigned';
  if (step.kind !== 'approval') return null;
  if (user.id === process.requesterId) return 'own_approval';
  return canApprove(user) ? null : 'approver_required';
}
