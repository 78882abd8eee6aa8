import { pickFields } from './records.js';
import { isAdmin } from './users.js';
import { checkRequired, checkRequiredName, checkText, collectErrors } from './validation.js';

export const TASK_PRIORITIES = ['low', 'normal', 'high'];
export const TASK_FIELDS = [
  'title',
  'description',
  'assigneeId',
  'dueAt',
  'priority',
  'relatedType',
  'relatedId',
];

export function editTask(task, input) {
  const edited = { ...task, ...pickFields(input, TASK_FIELDS) };
  return { ...edited, title: edited.title.trim(), description: edited.description.trim() };
}

export function buildTask(input, { userId, now }) {
  const emptyTask = {
    id: input.id,
    description: '',
    assigneeId: userId,
    creatorId: userId,
    dueAt: null,
    priority: 'normal',
    status: 'open',
    relatedType: null,
    relatedId: null,
    completedAt: null,
    completedBy: null,
    createdAt: now,
  };
  return editTask(emptyTask, input);
}

export function validateTask(task) {
  return collectErrors({
    title: checkRequiredName(task.title),
    description: checkText(task.description),
    assigneeId: checkRequired(task.assigneeId),
    relatedType: task.relatedId !== null && checkRequired(task.relatedType),
    relatedId: task.relatedType !== null && checkRequired(task.relatedId),
  });
}

export function markTaskDone(task, { userId, now }) {
  if (task.status === 'done') return task;
  return { ...task, status: 'done', completedAt: now, completedBy: userId };
}

export function markTaskOpen(task) {
  return { ...task, status: 'open', completedAt: null, completedBy: null };
}

export function canChangeTask(user, task) {
  return task.creatorId === user.id || isAdmin(user);
}

/** Covers reopening too. */
export function canCompleteTask(user, task) {
  return task.assigneeId === user.id || canChangeTask(user, task);
}

/** @param {string} now An ISO timestamp in UTC. */
export function isTaskOverdue(task, now) {
  return task.status === 'open' && task.dueAt !== null && task.dueAt < now;
}

export function getTaskSearchValues(task) {
  return [task.title, task.description];
}
