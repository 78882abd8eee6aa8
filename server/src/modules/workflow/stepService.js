import { checkNewAssignee } from '@parafa/domain/assignees';
import {
  applyDecision,
  applyReassignment,
  canDecideStep,
  canReassignStep,
  DECISIONS,
  validateDecision,
} from '@parafa/domain/processes';
import { checkText, collectErrors, trimToNull } from '@parafa/domain/validation';

import { assignActiveStep } from './assignActiveStep.js';
import { commitProcess } from './commitProcess.js';
import { findProcessIdOfStep } from './repository.js';
import { assertPermitted, assertValid, ProblemError } from '../../http/errors.js';
import { findReadableRecord } from '../../records/readableRecords.js';
import { assertNoConflict, assertState } from '../../records/writeGuards.js';
import { listActiveUsers } from '../users/repository.js';

export function getReadableStep(context, stepId) {
  const process = findReadableRecord(
    context,
    'process',
    findProcessIdOfStep(context.database, stepId),
  );
  if (!process) throw new ProblemError('not_found', `step ${stepId} was not found`);
  return { process, step: process.steps.find(step => step.id === stepId) };
}

/** @param {{ decision: 'complete' | 'approve' | 'reject', comment?: string }} input */
export function decideStep(context, stepId, input) {
  const { decision } = input;
  const { process, step } = getReadableStep(context, stepId);
  assertPermitted(canDecideStep(context.user, step, process), `${decision} step ${stepId}`);
  assertNoConflict(context, 'process', process.id, input.baseUpdatedAt);
  if (process.targetId) {
    assertNoConflict(context, process.targetType, process.targetId, input.targetBaseUpdatedAt);
  }
  assertState(step.status !== 'active' && 'step_not_active', 'step', step);
  if (DECISIONS[decision].kind !== step.kind) {
    throw new ProblemError(
      'wrong_step_kind',
      `cannot ${decision} step ${stepId} of kind=${step.kind}`,
    );
  }
  assertValid(validateDecision(decision, input));

  const decided = applyDecision(process, { ...input, stepId }, context);
  const regularAssigneeId = step.absentUserId ?? step.assigneeId;
  const onBehalfOfId = regularAssigneeId === context.userId ? undefined : regularAssigneeId;
  const fields = { stepName: step.name, comment: trimToNull(input.comment), onBehalfOfId };
  const activeUsers = listActiveUsers(context.database, context.orgId);
  commitProcess(context, {
    action: decision,
    process: assignActiveStep(context, decided, activeUsers),
    fields,
  });
}

export function reassignStep(context, stepId, input) {
  const { process, step } = getReadableStep(context, stepId);
  assertPermitted(canReassignStep(context.user, step), `reassign step ${stepId}`);
  assertNoConflict(context, 'process', process.id, input.baseUpdatedAt);
  assertState(step.status !== 'active' && 'step_not_active', 'step', step);
  const assignee = findReadableRecord(context, 'user', input.assigneeId);
  assertValid(
    collectErrors({
      assigneeId: checkNewAssignee(assignee, step, process),
      comment: checkText(input.comment),
    }),
  );

  commitProcess(context, {
    action: 'reassign',
    process: applyReassignment(process, { ...input, stepId }, context),
    fields: {
      stepName: step.name,
      assigneeId: input.assigneeId,
      comment: trimToNull(input.comment),
    },
  });
}
