import { checkNewAssignee, resolveAssigneeId } from '@parafa/domain/assignees';
import {
  advanceProcess,
  applyCancellation,
  applyDecision,
  applyReassignment,
  buildProcess,
  canCancelProcess,
  canDecideStep,
  canReassignStep,
  DECISIONS,
  getActiveStep,
  getProcessVerdict,
  patchStep,
  validateCancellation,
  validateDecision,
  validateProcessStart,
} from '@parafa/domain/processes';
import { isTemplateApplicable } from '@parafa/domain/templates';
import { checkText, collectErrors, trimToNull } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { findComparableAmount } from './findComparableAmount.js';
import { findProcessIdOfStep, indexProcess, saveProcess } from './repository.js';
import { refreshReaders } from '../../access/readerIndex.js';
import { assertPermitted, assertValid, ProblemError } from '../../http/errors.js';
import { logWrite } from '../../records/logWrite.js';
import { findReadableRecord, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, assertState } from '../../records/writeGuards.js';
import { addLocalDays } from '../organisations/localTime.js';
import { listActiveUsers } from '../users/repository.js';
import { WORKFLOW_TARGETS } from './targets/index.js';
import { getSubstitutionFields, routeProcess } from '../absences/routing.js';

/**
 * Saves the process, with a substitute in place of an absent assignee, and passes its new assignees
 * and its result on to the target.
 */
export function commitProcess(context, { action, process, fields }) {
  const { database, orgId } = context;
  const { id, targetType, targetId } = process;
  const routed = routeProcess(context, process);
  saveProcess(database, { ...routed, orgId });
  logWrite(context, { entity: 'process', id, action, fields });
  if (routed !== process) {
    logWrite(context, {
      entity: 'process',
      id,
      action: 'substitute',
      fields: getSubstitutionFields(routed),
    });
  }
  if (targetType === 'none') return;

  refreshReaders(database, { orgId, entity: targetType, id: targetId });
  if (process.status !== 'running') {
    WORKFLOW_TARGETS[targetType].releaseTarget(context, targetId, {
      verdict: getProcessVerdict(process),
      process,
    });
  }
}

/** Gives a newly active step its assignee, by today's roles and managers, and its due time. */
function assignActiveStep(context, process, activeUsers) {
  const step = getActiveStep(process);
  if (!step) return process;
  return patchStep(process, step.id, {
    assigneeId: resolveAssigneeId(step, process, activeUsers),
    dueAt: addLocalDays(context, step.dueDays),
  });
}

function createSteps(process, activeUsers) {
  return process.steps.map(step => ({
    ...step,
    id: randomUUID(),
    assigneeId: step.isBelowThreshold ? null : resolveAssigneeId(step, process, activeUsers),
  }));
}

export function startProcess(context, input) {
  const { targetType, targetId } = input;
  assertIdUnused(context, 'process', input.id);
  assertValid(validateProcessStart(input));
  const template = findReadableRecord(context, 'template', input.templateId);
  assertValid(collectErrors({ templateId: !template && 'not_found' }));

  const target =
    targetType === 'none'
      ? { title: input.title, requesterId: context.userId }
      : WORKFLOW_TARGETS[targetType].lockTarget(context, targetId);
  const isApplicable = isTemplateApplicable(template, {
    targetType,
    documentType: target.documentType,
  });
  assertValid(collectErrors({ templateId: !isApplicable && 'template_not_applicable' }));

  const comparableAmount = findComparableAmount(context, input);
  const unassigned = {
    ...buildProcess({ ...input, title: target.title, comparableAmount }, template, context),
    requesterId: target.requesterId,
  };
  const activeUsers = listActiveUsers(context.database, context.orgId);
  const assigned = { ...unassigned, steps: createSteps(unassigned, activeUsers) };
  const process = assignActiveStep(context, advanceProcess(assigned, context.now), activeUsers);
  commitProcess(context, { action: 'create', process, fields: { name: process.name } });
  indexProcess(context.database, process);
}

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

export function cancelProcess(context, id, input) {
  const process = getReadableRecord(context, 'process', id);
  assertPermitted(canCancelProcess(context.user, process), `cancel process ${id}`);
  assertNoConflict(context, 'process', id, input.baseUpdatedAt);
  assertState(process.status !== 'running' && 'process_not_running', 'process', process);
  assertValid(validateCancellation(input));

  const fields = { reason: input.reason };
  commitProcess(context, {
    action: 'cancel',
    process: applyCancellation(process, input, context),
    fields,
  });
}
