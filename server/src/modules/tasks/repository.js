import { getTaskSearchValues } from '@parafa/domain/tasks';

import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const TASK_JSON = `json_object(
  'id', id, 'orgId', org_id, 'title', title, 'description', description, 'assigneeId', assignee_id,
  'creatorId', creator_id, 'dueAt', due_at, 'priority', priority, 'status', status,
  'relatedType', related_type, 'relatedId', related_id, 'completedAt', completed_at,
  'completedBy', completed_by, 'createdAt', created_at, 'updatedAt', updated_at)`;

export const TASK_LIST = {
  entity: 'task',
  recordSql: TASK_JSON,
  filters: {
    status: { sql: 'tasks.status = @status' },
    assigneeId: { sql: 'tasks.assignee_id = @assigneeId', isSelective: true },
    creatorId: { sql: 'tasks.creator_id = @creatorId', isSelective: true },
    relatedType: { sql: 'tasks.related_type = @relatedType' },
    relatedId: { sql: 'tasks.related_id = @relatedId', isSelective: true },
  },
};

export function findTask(database, id) {
  return database.getJson(`SELECT ${TASK_JSON} FROM tasks WHERE id = @id`, { id });
}

export function listTasks(database, user, query) {
  return listNewestFirst(database, user, TASK_LIST, query);
}

export function saveTask(database, task) {
  database.execute(
    `INSERT INTO tasks (id, org_id, title, description, assignee_id, creator_id, due_at, priority,
       status, related_type, related_id, completed_at, completed_by, created_at)
     VALUES (@id, @orgId, @title, @description, @assigneeId, @creatorId, @dueAt, @priority,
       @status, @relatedType, @relatedId, @completedAt, @completedBy, @createdAt)
     ON CONFLICT (id) DO UPDATE SET title = @title, description = @description,
       assignee_id = @assigneeId, creator_id = @creatorId, due_at = @dueAt, priority = @priority,
       status = @status, related_type = @relatedType, related_id = @relatedId,
       completed_at = @completedAt, completed_by = @completedBy`,
    task,
  );
  updateSearchIndex(database, { entity: 'task', id: task.id }, getTaskSearchValues(task));
}

export function deleteTaskRow(database, id) {
  removeFromSearchIndex(database, { entity: 'task', id });
  database.execute('DELETE FROM tasks WHERE id = @id', { id });
}
