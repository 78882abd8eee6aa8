import { checkNewAssignee } from '@parafa/domain/assignees';
import {
  getActiveStep,
  validateCancellation,
  validateDecision,
  validateProcessStart,
} from '@parafa/domain/processes';
import { checkText, collectErrors, trimToNull } from '@parafa/domain/validation';

import { buildProcessStart } from './buildProcessStart';
import { buildCommand } from '../../sync/changes';

/*
 * Each function returns a SaveRequest with its validation `errors`. `process` and `target` are the
 * records as the user saw them, so that the server refuses a decision on what has changed since.
 */

function buildStepCommand(process, action, { localFields, ...options }) {
  const stepId = getActiveStep(process).id;
  return buildCommand('process', process, action, {
    path: `/steps/${stepId}/${action}`,
    localFields: { stepId, ...localFields },
    ...options,
  });
}

/** @param {'complete' | 'approve' | 'reject'} decision */
export function prepareDecision({ process, target }, decision, { comment = '' } = {}) {
  const { targetType, targetId } = process;
  const isAboutTarget = targetId !== null && decision !== 'complete';
  const change = buildStepCommand(process, decision, {
    payload: { comment: trimToNull(comment) },
    localFields: { decision },
    target: isAboutTarget
      ? { entity: targetType, entityId: targetId, baseUpdatedAt: target?.updatedAt }
      : undefined,
  });
  return {
    label: process.title,
    changes: [change],
    errors: validateDecision(decision, { comment }),
  };
}

export function prepareReassignment(process, { assignee, comment }) {
  const payload = { assigneeId: assignee?.id, comment: trimToNull(comment) };
  return {
    label: process.title,
    changes: [buildStepCommand(process, 'reassign', { payload })],
    errors: collectErrors({
      assigneeId: assignee
        ? checkNewAssignee(assignee, getActiveStep(process), process)
        : 'assignee_required',
      comment: checkText(comment),
    }),
  };
}

export function prepareCancellation(process, { reason }) {
  return {
    label: process.title,
    changes: [buildCommand('process', process, 'cancel', { payload: { reason } })],
    errors: validateCancellation({ reason }),
  };
}

/** Takes the arguments of `buildProcessStart`. `template` is undefined until the user chooses one. */
export function prepareStart(start) {
  const { template, target, title } = start;
  const errors = validateProcessStart({ ...start, templateId: template?.id, targetId: target?.id });
  return {
    label: target?.title ?? title.trim(),
    changes: errors.length === 0 ? [buildProcessStart(start)] : [],
    errors,
  };
}
