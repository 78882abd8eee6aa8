import { replaceLeaver } from '@parafa/domain/successors';

import { findTask } from '../../tasks/repository.js';
import { commitTask } from '../../tasks/service.js';

/** Open tasks that the leaver delegated move too, so that someone follows them and can change them. */
export function transferTasks(context, transfer) {
  const ids = context.database.getValues(
    `SELECT id FROM tasks WHERE status = 'open' AND (assignee_id = @leaverId OR creator_id = @leaverId)`,
    { leaverId: transfer.leaver.id },
  );

  for (const id of ids) {
    const previous = findTask(context.database, id);
    const task = {
      ...previous,
      assigneeId: replaceLeaver(previous.assigneeId, transfer),
      creatorId: replaceLeaver(previous.creatorId, transfer),
    };
    commitTask(context, { action: 'transfer', previous, task });
  }
}
