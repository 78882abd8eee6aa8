import { getChangedFields, hasFields } from '@parafa/domain/records';
import {
  buildTask,
  canChangeTask,
  canCompleteTask,
  editTask,
  markTaskDone,
  markTaskOpen,
  TASK_FIELDS,
  validateTask,
} from '@parafa/domain/tasks';
import { collectErrors } from '@parafa/domain/validation';

import { deleteTaskRow, saveTask } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import {
  checkActiveUser,
  checkReference,
  getReadableRecord,
} from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, toUtcTimestamp } from '../../records/writeGuards.js';
import { deleteCommentsOfTarget } from '../comments/service.js';
import { findUser } from '../users/repository.js';

const AUDITED_FIELDS = [...TASK_FIELDS, 'status', 'creatorId'];

/** Saves `task` and logs the fields in which it differs from `previous`, if there are any. */
export function commitTask(context, { action, previous, task }) {
  const fields = getChangedFields(previous, task, AUDITED_FIELDS);
  if (!hasFields(fields)) return;
  saveTask(context.database, { ...task, orgId: context.orgId });
  logWrite(context, { entity: 'task', id: task.id, action, fields });
}

function normalizeDueAt(input) {
  return input.dueAt ? { ...input, dueAt: toUtcTimestamp(input.dueAt, 'dueAt') } : input;
}

/** Only new references are checked, so a task stays editable after its related record is gone. */
function assertValidTask(context, task, previous) {
  const { assigneeId, relatedType, relatedId } = task;
  const isNewAssignee = assigneeId !== previous.assigneeId;
  const isNewRelation = relatedType !== previous.relatedType || relatedId !== previous.relatedId;
  assertValid([
    ...validateTask(task),
    ...collectErrors({
      assigneeId: isNewAssignee && checkActiveUser(context, assigneeId),
      relatedId: isNewRelation && relatedType && checkReference(context, relatedType, relatedId),
    }),
  ]);
}

function getChangeableTask(context, id, baseUpdatedAt) {
  const task = getReadableRecord(context, 'task', id);
  assertPermitted(canChangeTask(context.user, task), `change task ${id}`);
  assertNoConflict(context, 'task', id, baseUpdatedAt);
  return task;
}

function getCompletableTask(context, id) {
  const task = getReadableRecord(context, 'task', id);
  assertPermitted(canCompleteTask(context.user, task), `complete or reopen task ${id}`);
  return task;
}

export function createTask(context, input) {
  assertIdUnused(context, 'task', input.id);
  const task = buildTask(normalizeDueAt(input), context);
  assertValidTask(context, task, {});
  commitTask(context, { action: 'create', previous: {}, task });
}

export function updateTask(context, id, input) {
  const previous = getChangeableTask(context, id, input.baseUpdatedAt);
  const task = editTask(previous, normalizeDueAt(input));
  assertValidTask(context, task, previous);
  commitTask(context, { action: 'update', previous, task });
}

export function deleteTask(context, id, { baseUpdatedAt }) {
  getChangeableTask(context, id, baseUpdatedAt);
  deleteCommentsOfTarget(context, { targetType: 'task', targetId: id });
  logDeletion(context, { entity: 'task', id });
  deleteTaskRow(context.database, id);
}

/** Two users who complete the same task agree, so the second is no conflict. */
export function completeTask(context, id, { baseUpdatedAt }) {
  const previous = getCompletableTask(context, id);
  if (previous.status === 'done') return;
  assertNoConflict(context, 'task', id, baseUpdatedAt);
  commitTask(context, { action: 'complete', previous, task: markTaskDone(previous, context) });
}

/** If the assignee has been deactivated, the user who reopens the task takes it. */
export function reopenTask(context, id, { baseUpdatedAt }) {
  const previous = getCompletableTask(context, id);
  if (previous.status === 'open') return;
  assertNoConflict(context, 'task', id, baseUpdatedAt);
  const assigneeId = findUser(context.database, previous.assigneeId).active
    ? previous.assigneeId
    : context.userId;
  commitTask(context, {
    action: 'reopen',
    previous,
    task: { ...markTaskOpen(previous), assigneeId },
  });
}
