import { getActiveStep, getProcessOutcome } from '@parafa/domain/processes';

import { findProcess } from '../../workflow/repository.js';
import { notifyUsers } from '../notifyUsers.js';
import { markObsoleteRequestsRead } from '../repository.js';

function notifyAssignee(context, process, target) {
  const step = getActiveStep(process);
  const assignedAt = step.reassignments.at(-1)?.at;
  // A transfer can change only the waiting steps.
  if (step.activatedAt !== context.now && assignedAt !== context.now) return;

  notifyUsers(context, [step.assigneeId], {
    ...target,
    kind: step.kind === 'approval' ? 'approval_assigned' : 'step_assigned',
    occurrenceKey: `assigned/${step.id}/${step.reassignments.length}`,
  });
}

function notifyOwner(context, process, target) {
  const outcome = getProcessOutcome(process);
  const isOwnClaim =
    process.targetType === 'expense_claim' && process.ownerId === process.requesterId;
  // The claim notifies its claimant of the outcome.
  if (outcome && isOwnClaim) return;

  const kind = `process_${outcome ?? process.status}`;
  notifyUsers(context, [process.ownerId], { ...target, kind });
}

export function notifyOfProcess(context, { id }) {
  const process = findProcess(context.database, id);
  const target = { targetType: 'process', targetId: id };
  const responsibleUserId = getActiveStep(process)?.assigneeId ?? null;
  markObsoleteRequestsRead(context, { ...target, responsibleUserId });
  if (process.status === 'running') notifyAssignee(context, process, target);
  else notifyOwner(context, process, target);
}
