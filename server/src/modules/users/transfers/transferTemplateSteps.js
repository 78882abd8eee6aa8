import { replaceLeaver } from '@parafa/domain/successors';

import { findTemplate } from '../../templates/repository.js';
import { commitTemplate } from '../../templates/service.js';

export function transferTemplateSteps(context, transfer) {
  const ids = context.database.getValues(
    'SELECT DISTINCT template_id FROM template_steps WHERE assignee_user_id = @leaverId',
    { leaverId: transfer.leaver.id },
  );

  for (const id of ids) {
    const previous = findTemplate(context.database, id);
    const steps = previous.steps.map(step => ({
      ...step,
      assigneeUserId: replaceLeaver(step.assigneeUserId, transfer),
    }));
    commitTemplate(context, { action: 'transfer', previous, template: { ...previous, steps } });
  }
}
