import { findTask } from '../../tasks/repository.js';
import { notifyUsers } from '../notifyUsers.js';
import { markObsoleteRequestsRead } from '../repository.js';

export function notifyOfTask(context, { id, action, fields }) {
  const task = findTask(context.database, id);
  const target = { targetType: 'task', targetId: id };
  const responsibleUserId = task.status === 'open' ? task.assigneeId : null;
  markObsoleteRequestsRead(context, { ...target, responsibleUserId });

  notifyUsers(context, [fields.assigneeId], {
    ...target,
    kind: 'task_assigned',
    occurrenceKey: `assigned/${context.now}`,
  });
  if (action === 'complete') {
    notifyUsers(context, [task.creatorId], {
      ...target,
      kind: 'task_completed',
      occurrenceKey: `completed/${context.now}`,
    });
  }
}
