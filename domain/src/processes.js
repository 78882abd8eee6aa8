import { isBelowThreshold } from './thresholds.js';
import { isAdmin } from './users.js';
import {
  checkRequired,
  checkRequiredName,
  checkRequiredText,
  checkText,
  collectErrors,
  trimToNull,
} from './validation.js';

/** The step kind that each decision applies to, and the step status that it leads to. */
export const DECISIONS = {
  complete: { kind: 'task', status: 'done' },
  approve: { kind: 'approval', status: 'approved' },
  reject: { kind: 'approval', status: 'rejected' },
};

export function getActiveStep(process) {
  return process.steps.find(step => step.status === 'active');
}

export function isStepOpen(step) {
  return step.status === 'waiting' || step.status === 'active';
}

/** Everyone who holds or has held one of the process's steps. */
export function listParticipantIds({ steps }) {
  return steps
    .filter(step => !step.isBelowThreshold)
    .flatMap(step => [step.assigneeId, ...step.reassignments.map(({ fromUserId }) => fromUserId)]);
}

export function hasGivenApproval(process) {
  return process.steps.some(step => step.status === 'approved');
}

/** @param {string} now An ISO timestamp in UTC. */
export function isStepOverdue(step, now) {
  return step.status === 'active' && step.dueAt !== null && step.dueAt < now;
}

export function canReassignStep(user, step) {
  return step.assigneeId === user.id || isAdmin(user);
}

/** An admin acts in the assignee's place, except on an approval of their own request. */
export function canDecideStep(user, step, process) {
  if (step.assigneeId === user.id) return true;
  return isAdmin(user) && !(step.kind === 'approval' && process.requesterId === user.id);
}

export function canCancelProcess(user, process) {
  return process.ownerId === user.id || isAdmin(user);
}

export function validateProcessStart({ templateId, targetType, targetId, title, description }) {
  const hasTarget = targetType !== 'none';
  return collectErrors({
    templateId: checkRequired(templateId),
    targetId: hasTarget ? checkRequired(targetId) : Boolean(targetId) && 'not_applicable',
    title: !hasTarget && checkRequiredName(title),
    description: checkText(description),
  });
}

export function validateDecision(decision, { comment }) {
  const isCommentMissing = decision === 'reject' && checkRequired(comment) !== null;
  return collectErrors({
    comment: isCommentMissing ? 'reject_comment_required' : checkText(comment),
  });
}

export function validateCancellation({ reason }) {
  return collectErrors({ reason: checkRequiredText(reason) });
}

function buildStep({ templateId, ...step }, input) {
  const isSkipped = isBelowThreshold(step, input.comparableAmount);
  return {
    ...step,
    instanceId: input.id,
    assigneeId: null,
    absentUserId: null,
    status: isSkipped ? 'skipped' : 'waiting',
    isBelowThreshold: isSkipped,
    activatedAt: null,
    dueAt: null,
    finishedAt: null,
    finishedBy: null,
    comment: null,
    reassignments: [],
  };
}

/**
 * Copies the template's steps, so that later edits to the template leave the process as it is.
 * The server then gives each step its id and assignee, and activates the first. A step whose
 * `minAmount` is above `input.comparableAmount` is skipped from the start, and gets no assignee.
 */
export function buildProcess(input, template, { userId, now }) {
  return {
    id: input.id,
    templateId: template.id,
    name: template.name,
    title: input.title.trim(),
    description: (input.description ?? '').trim(),
    targetType: input.targetType,
    targetId: input.targetId ?? null,
    status: 'running',
    currentStep: 1,
    startedBy: userId,
    ownerId: userId,
    requesterId: userId,
    startedAt: now,
    finishedAt: null,
    cancelledBy: null,
    cancelReason: null,
    steps: template.steps.map(step => buildStep(step, input)),
  };
}

export function patchStep(process, stepId, fields) {
  const steps = process.steps.map(step => (step.id === stepId ? { ...step, ...fields } : step));
  return { ...process, steps };
}

function finishProcess(process, status, now) {
  const steps = process.steps.map(step =>
    isStepOpen(step) ? { ...step, status: 'skipped' } : step,
  );
  return { ...process, status, finishedAt: now, steps };
}

/** Activates the first waiting step, or completes the process. The server sets `dueAt`. */
export function advanceProcess(process, now) {
  const nextStep = process.steps.find(step => step.status === 'waiting');
  if (!nextStep) return finishProcess(process, 'completed', now);
  return {
    ...patchStep(process, nextStep.id, { status: 'active', activatedAt: now }),
    currentStep: nextStep.order,
  };
}

export function applyDecision(process, { stepId, decision, comment }, { userId, now }) {
  if (getActiveStep(process)?.id !== stepId) return process;

  const decided = patchStep(process, stepId, {
    status: DECISIONS[decision].status,
    comment: trimToNull(comment),
    finishedAt: now,
    finishedBy: userId,
  });
  return decision === 'reject'
    ? finishProcess(decided, 'rejected', now)
    : advanceProcess(decided, now);
}

/**
 * The step fields that give `step` to `toUserId` and add the move to its history.
 *
 * @param {{ toUserId: string, byUserId: string | null, at: string, comment?: string | null, absentUserId?: string }} move
 */
export function getReassignmentFields(step, move) {
  const reassignment = { fromUserId: step.assigneeId, comment: null, ...move };
  return { assigneeId: move.toUserId, reassignments: [...step.reassignments, reassignment] };
}

export function applyReassignment(process, { stepId, assigneeId, comment }, { userId, now }) {
  const step = getActiveStep(process);
  if (step?.id !== stepId || step.assigneeId === assigneeId) return process;

  const move = { toUserId: assigneeId, byUserId: userId, comment: trimToNull(comment), at: now };
  return patchStep(process, stepId, { ...getReassignmentFields(step, move), absentUserId: null });
}

export function applyCancellation(process, { reason }, { userId, now }) {
  if (process.status !== 'running') return process;
  return {
    ...finishProcess(process, 'cancelled', now),
    cancelledBy: userId,
    cancelReason: reason.trim(),
  };
}

/** What a finished process decided about its target: `approved`, `rejected`, or null for nothing. */
export function getProcessOutcome(process) {
  if (process.status === 'rejected') return 'rejected';
  return process.status === 'completed' && hasGivenApproval(process) ? 'approved' : null;
}

export function getProcessSearchValues(process) {
  return [process.title, process.name];
}
