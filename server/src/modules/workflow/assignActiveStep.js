import { resolveAssigneeId } from '@parafa/domain/assignees';
import { getActiveStep, patchStep } from '@parafa/domain/processes';

import { addLocalDays } from '../organisations/localTime.js';

/** Gives a newly active step its assignee, by today's roles and managers, and its due time. */
export function assignActiveStep(context, process, activeUsers) {
  const step = getActiveStep(process);
  if (!step) return process;
  return patchStep(process, step.id, {
    assigneeId: resolveAssigneeId(step, process, activeUsers),
    dueAt: addLocalDays(context, step.dueDays),
  });
}
