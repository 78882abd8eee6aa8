import { isStepOverdue } from '@parafa/domain/processes';
import { isTaskOverdue } from '@parafa/domain/tasks';
import { getRecentWorkStart } from '@parafa/domain/teamActivity';

import { compareByDueTime } from '../../entities/processes/processList';
import { getConfirmedStep, isAwaitingUser } from '../../entities/processes/processState';
import { compareStrings } from '../../entities/records/recordKeys';
import { compareTasks } from '../../entities/tasks/taskListDefinition';

/**
 * Something that a user finished. `entity` and `recordId` name the record that it opens.
 *
 * @typedef {object} WorkItem
 * @property {string} id
 * @property {'task' | 'document' | 'done' | 'approved' | 'rejected'} kind A step has its status here.
 * @property {string} userId
 * @property {string} finishedAt
 * @property {string} entity
 * @property {string} recordId
 * @property {string} title
 * @property {string | null} [subtitle]
 */

function describeTask({ id, title, completedBy, completedAt }) {
  return {
    id,
    kind: 'task',
    userId: completedBy,
    finishedAt: completedAt,
    entity: 'task',
    recordId: id,
    title,
  };
}

function describeDocument({ id, title, registerNo, ownerId, registeredAt }) {
  const record = { entity: 'document', recordId: id, title, subtitle: registerNo };
  return { id, kind: 'document', userId: ownerId, finishedAt: registeredAt, ...record };
}

function describeSteps(process) {
  return process.steps.map(({ id, status, name, finishedBy, finishedAt }) => {
    const record = {
      entity: 'process',
      recordId: process.id,
      title: process.title,
      subtitle: name,
    };
    return { id, kind: status, userId: finishedBy, finishedAt, ...record };
  });
}

export function compareLatestFirst(first, second) {
  return compareStrings(second.finishedAt, first.finishedAt);
}

/** @returns {WorkItem[]} Everyone's recent work, the latest first. */
export function listRecentWork({ tasks, processes, documents }, now) {
  const start = getRecentWorkStart(now);
  return [
    ...tasks.map(describeTask),
    ...processes.flatMap(describeSteps),
    ...documents.map(describeDocument),
  ]
    .filter(item => item.userId && item.finishedAt >= start)
    .sort(compareLatestFirst);
}

export function summarizeMember(user, { tasks, processes, recentWork }, now) {
  const openTasks = tasks.filter(task => task.status === 'open' && task.assigneeId === user.id);
  const openProcesses = processes.filter(process => isAwaitingUser(process, user.id));
  const overdueTasks = openTasks.filter(task => isTaskOverdue(task, now));
  const overdueProcesses = openProcesses.filter(process =>
    isStepOverdue(getConfirmedStep(process), now),
  );
  return {
    user,
    openTasks: openTasks.sort(compareTasks),
    openProcesses: openProcesses.sort(compareByDueTime),
    overdueCount: overdueTasks.length + overdueProcesses.length,
    recentWork: recentWork.filter(item => item.userId === user.id),
  };
}
