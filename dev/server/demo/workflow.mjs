import { getActiveStep } from '@parafa/domain/processes';

import { PROCESSES } from './processRows.mjs';
import { findProcess } from '../../../server/src/modules/workflow/repository.js';
import { cancelProcess, startProcess } from '../../../server/src/modules/workflow/service.js';
import { decideStep, reassignStep } from '../../../server/src/modules/workflow/stepService.js';

function runCommand(context, { users, getId }, process, [command, text, assignee]) {
  const { key, title, description } = process;
  const id = getId('process', key);

  if (command === 'start') {
    const target = title
      ? { targetType: 'none', title, description }
      : { targetType: 'document', targetId: getId('document', key) };
    return startProcess(context, { id, templateId: getId('template', text), ...target });
  }
  if (command === 'cancel') return cancelProcess(context, id, { reason: text });

  const stepId = getActiveStep(findProcess(context.database, id)).id;
  if (command === 'reassign') {
    return reassignStep(context, stepId, { assigneeId: users[assignee].id, comment: text });
  }
  return decideStep(context, stepId, { decision: command, comment: text });
}

export function planWorkflow(demo) {
  for (const process of PROCESSES) {
    for (const [daysAgo, time, by, ...command] of process.events) {
      const runAction = context => runCommand(context, demo, process, command);
      demo.timeline.addAction({ daysAgo, time, by, runAction });
    }
  }
}
