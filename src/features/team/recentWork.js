import { getRecentWorkStart } from '@parafa/domain/teamActivity';

import { compareStrings } from '../../entities/records/recordKeys';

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

function describeDocument({ id, title, registerNo, registeredBy, registeredAt }) {
  return {
    id,
    kind: 'document',
    userId: registeredBy,
    finishedAt: registeredAt,
    entity: 'document',
    recordId: id,
    title,
    subtitle: registerNo,
  };
}

function describeSteps(process) {
  return process.steps.map(({ id, status, name, finishedBy, finishedAt }) => ({
    id,
    kind: status,
    userId: finishedBy,
    finishedAt,
    entity: 'process',
    recordId: process.id,
    title: process.title,
    subtitle: name,
  }));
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
