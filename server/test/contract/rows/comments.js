import { randomUUID } from 'node:crypto';

import { buildListRows, buildReadRows } from '../support/buildRows.js';
import { listReaders } from '../support/createRecords.js';

const TARGET_TYPES = {
  contract: 'document',
  approvedClaim: 'expense_claim',
  taskProcess: 'process',
  delegatedTask: 'task',
};

export const COMMENT_ROWS = [
  ...buildListRows('listComments', 'comment', [
    ({ contract }) => ({ targetType: 'document', targetId: contract.id }),
  ]),
  ...buildReadRows('getComment', ['comment']),
  ...Object.entries(TARGET_TYPES).map(([target, targetType]) => ({
    operationId: 'createComment',
    creates: 'comment',
    body: records => ({
      id: randomUUID(),
      targetType,
      targetId: records[target].id,
      body: 'Checked',
      mentionedUserIds: [records.colleague.id],
    }),
    statuses: { 201: listReaders(target) },
  })),
  {
    operationId: 'updateComment',
    record: 'comment',
    body: ({ colleague }) => ({ body: 'Corrected', mentionedUserIds: [colleague.id] }),
    statuses: { 200: ['employee'], 403: ['approver', 'admin'] },
  },
  {
    operationId: 'deleteComment',
    record: 'comment',
    statuses: { 204: ['employee'], 403: ['approver', 'admin'] },
  },
];
