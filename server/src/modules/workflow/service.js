import { resolveAssigneeId } from '@parafa/domain/assignees';
import {
  advanceProcess,
  applyCancellation,
  buildProcess,
  canCancelProcess,
  validateCancellation,
  validateProcessStart,
} from '@parafa/domain/processes';
import { isTemplateApplicable } from '@parafa/domain/templates';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { assignActiveStep } from './assignActiveStep.js';
import { commitProcess } from './commitProcess.js';
import { findComparableAmount } from './findComparableAmount.js';
import { indexProcess } from './repository.js';
import { WORKFLOW_TARGETS } from './targets/index.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { findReadableRecord, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, assertState } from '../../records/writeGuards.js';
import { listActiveUsers } from '../users/repository.js';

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
