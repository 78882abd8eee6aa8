import { randomUUID } from 'node:crypto';

import { EVERYONE, OWNER_MANAGER_ADMIN, OWNER_PARTICIPANT_ADMIN } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

function buildTaskBody({ colleague, contract }) {
  return {
    title: 'Sign it',
    assigneeId: colleague.id,
    relatedType: 'document',
    relatedId: contract.id,
  };
}

export const TASK_ROWS = [
  ...buildListRows('listTasks', 'ownTask', [
    buildSearchQuery,
    ({ employee }) => ({ assigneeId: employee.id }),
    ({ employee }) => ({ creatorId: employee.id }),
    ({ company }) => ({ relatedType: 'company', relatedId: company.id }),
  ]),
  ...buildReadRows('getTask', ['ownTask', 'delegatedTask']),
  {
    operationId: 'createTask',
    creates: 'ownTask',
    body: records => ({ id: randomUUID(), ...buildTaskBody(records) }),
    // The others may not read the related document.
    statuses: {
      201: OWNER_MANAGER_ADMIN,
      422: EVERYONE.filter(name => !OWNER_MANAGER_ADMIN.includes(name)),
    },
  },
  {
    operationId: 'updateTask',
    record: 'delegatedTask',
    body: buildTaskBody,
    statuses: { 200: ['employee', 'admin'], 403: ['participant'] },
  },
  {
    operationId: 'deleteTask',
    record: 'delegatedTask',
    statuses: { 204: ['employee', 'admin'], 403: ['participant'] },
  },
  {
    operationId: 'completeTask',
    record: 'delegatedTask',
    statuses: { 200: OWNER_PARTICIPANT_ADMIN },
  },
  {
    operationId: 'completeTask',
    record: 'ownTask',
    statuses: { 200: ['employee', 'admin'], 403: ['approver'] },
  },
  { operationId: 'reopenTask', record: 'doneTask', statuses: { 200: OWNER_PARTICIPANT_ADMIN } },
];
