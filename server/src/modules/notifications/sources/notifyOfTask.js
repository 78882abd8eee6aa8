import { notifyUsers } from '../notifyUsers.js';

export function notifyOfTask(context, { id, fields }) {
  notifyUsers(context, [fields.assigneeId], {
    kind: 'task_assigned',
    targetType: 'task',
    targetId: id,
    occurrenceKey: `assigned/${context.now}`,
  });
}
