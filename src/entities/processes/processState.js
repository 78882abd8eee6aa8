import { canReassignStep, getActiveStep } from '@parafa/domain/processes';

/** A step that a queued decision activated has no `dueAt` until the server confirms it. */
export function getConfirmedStep(process) {
  const step = getActiveStep(process);
  return step?.dueAt ? step : undefined;
}

export function isAwaitingUser(process, userId) {
  return getConfirmedStep(process)?.assigneeId === userId;
}

export function isAwaitingApproval(process, userId) {
  return isAwaitingUser(process, userId) && getConfirmedStep(process).kind === 'approval';
}

/** Whoever may decide a step may also reassign it, so this covers every step command. */
export function canActOnProcess(user, process) {
  const step = process && getConfirmedStep(process);
  return Boolean(step) && canReassignStep(user, step);
}
