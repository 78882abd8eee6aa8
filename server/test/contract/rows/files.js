import { randomUUID } from 'node:crypto';

import { PDF_CONTENT } from '../../support/files.js';
import { EVERYONE, OWNER_MANAGER_ADMIN } from '../support/actors.js';
import { buildReadRows } from '../support/buildRows.js';
import { listReaders } from '../support/createRecords.js';

export const FILE_ROWS = [
  {
    operationId: 'uploadFile',
    creates: 'unattachedFile',
    body: () => ({ file: new File([PDF_CONTENT], 'scan.pdf'), fileKey: randomUUID() }),
    statuses: { 201: EVERYONE },
  },
  ...['unattachedFile', 'draftVersion', 'contractVersion', 'receipt'].map(record => ({
    operationId: 'downloadFile',
    record,
    params: records => ({ key: records[record].fileKey }),
    statuses: { 200: listReaders(record) },
  })),
  {
    operationId: 'listVersions',
    lists: 'contractVersion',
    query: ({ contract }) => ({ documentId: contract.id }),
    statuses: { 200: OWNER_MANAGER_ADMIN },
  },
  ...buildReadRows('getVersion', ['draftVersion', 'contractVersion']),
  {
    operationId: 'addVersion',
    creates: 'contractVersion',
    body: ({ contract, contractVersion, unattachedFile }) => ({
      id: randomUUID(),
      documentId: contract.id,
      attachmentId: contractVersion.attachmentId,
      fileKey: unattachedFile.fileKey,
    }),
    opaqueIds: ['body.attachmentId'],
    // The admin may add a version, but only its uploader can attach a file.
    statuses: { 201: ['employee'], 403: ['approver'], 422: ['admin'] },
  },
  {
    operationId: 'removeAttachment',
    record: 'draft',
    body: ({ draftVersion }) => ({ attachmentId: draftVersion.attachmentId }),
    statuses: { 200: ['employee'] },
  },
];
