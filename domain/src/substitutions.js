import { resolveActingUserId } from './absences.js';
import { getActiveStep, getReassignmentFields, patchStep } from './processes.js';

/*
 * Each function moves open work to a substitute or back to its owner, and returns its argument
 * itself when the right user already has it.
 */

export function applyStepSubstitution(process, activeUsers, now) {
  const step = getActiveStep(process);
  const ownerId = step.absentUserId ?? step.assigneeId;
  const assigneeId = resolveActingUserId(
    { ownerId, isApproval: step.kind === 'approval', requesterId: process.requesterId },
    activeUsers,
  );
  if (assigneeId === step.assigneeId) return process;

  const move = { toUserId: assigneeId, byUserId: null, absentUserId: ownerId, at: now };
  return patchStep(process, step.id, {
    ...getReassignmentFields(step, move),
    absentUserId: assigneeId === ownerId ? null : ownerId,
  });
}

export function applyClaimSubstitution(claim, activeUsers, now) {
  const ownerId = claim.absentUserId ?? claim.approverId;
  const approverId = resolveActingUserId(
    { ownerId, isApproval: true, requesterId: claim.userId },
    activeUsers,
  );
  if (approverId === claim.approverId) return claim;

  const absentUserId = approverId === ownerId ? null : ownerId;
  const entry = {
    action: absentUserId ? 'substitute' : 'end-substitution',
    userId: approverId,
    at: now,
    reason: null,
    onBehalfOfId: absentUserId,
    isOwnDecision: false,
    isByProcess: false,
  };
  return { ...claim, approverId, absentUserId, history: [...claim.history, entry] };
}
