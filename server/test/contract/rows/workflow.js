import { randomUUID } from 'node:crypto';

import { allowOnly, EVERYONE, OWNER_MANAGER_ADMIN } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

const APPROVER_OR_ADMIN = { 200: ['approver', 'admin'], 403: ['employee'] };

function buildStartRow(targetType, target, statuses) {
  return {
    operationId: 'startProcess',
    creates: 'approvalProcess',
    body: records => ({
      id: randomUUID(),
      templateId: records.template.id,
      targetType,
      ...(target ? { targetId: records[target].id } : { title: 'New laptop' }),
    }),
    statuses,
  };
}

export const WORKFLOW_ROWS = [
  ...buildListRows('listProcesses', 'approvalProcess', [
    buildSearchQuery,
    ({ processDocument }) => ({ targetType: 'document', targetId: processDocument.id }),
    ({ employee }) => ({ ownerId: employee.id }),
    ({ approver }) => ({ assigneeId: approver.id }),
  ]),
  ...buildReadRows('getProcess', ['approvalProcess', 'taskProcess']),
  buildStartRow('document', 'contract', { 201: ['employee', 'admin'], 403: ['approver'] }),
  buildStartRow('expense_claim', 'submittedClaim', {
    201: ['approver', 'admin'],
    403: ['employee'],
  }),
  buildStartRow('opportunity', 'opportunity', allowOnly(OWNER_MANAGER_ADMIN, 201)),
  buildStartRow('none', null, { 201: EVERYONE }),
  {
    operationId: 'cancelProcess',
    record: 'approvalProcess',
    body: () => ({ reason: 'Started by mistake' }),
    statuses: { 200: ['employee', 'admin'], 403: ['approver'] },
  },

  { operationId: 'listSteps', statuses: { 200: EVERYONE } },
  ...buildReadRows('getStep', ['approvalStep', 'taskStep']),
  {
    operationId: 'completeStep',
    record: 'taskStep',
    statuses: { 200: ['participant', 'admin'], 403: ['employee'] },
  },
  { operationId: 'approveStep', record: 'approvalStep', statuses: APPROVER_OR_ADMIN },
  {
    operationId: 'rejectStep',
    record: 'approvalStep',
    body: () => ({ comment: 'Too dear' }),
    statuses: APPROVER_OR_ADMIN,
  },
  {
    operationId: 'reassignStep',
    record: 'approvalStep',
    body: ({ otherApprover }) => ({ assigneeId: otherApprover.id }),
    statuses: APPROVER_OR_ADMIN,
  },
];
