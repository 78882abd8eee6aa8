import { randomUUID } from 'node:crypto';

import { EVERYONE, OWNER_PARTICIPANT_ADMIN } from '../support/actors.js';
import { buildListRows, buildReadRows, buildSearchQuery } from '../support/buildRows.js';

const OWNER_OR_ADMIN = { 200: ['employee', 'admin'], 403: ['approver'] };
const FINANCE_ONLY = { 200: ['accountant', 'admin'], 403: ['employee', 'approver'] };

function buildDocumentBody({ company, participant }) {
  return { title: 'Lease', counterpartyId: company.id, addresseeId: participant.id };
}

export const DOCUMENT_ROWS = [
  ...buildListRows('listDocuments', 'invoice', [
    buildSearchQuery,
    () => ({ isUnpaidInvoice: true }),
    () => ({ type: 'invoice', status: ['draft', 'registered'] }),
    ({ employee }) => ({ ownerId: employee.id }),
    ({ company }) => ({ counterpartyId: company.id }),
  ]),
  ...buildReadRows('getDocument', [
    'draft',
    'contract',
    'invoice',
    'addressedDocument',
    'sharedDocument',
  ]),
  {
    operationId: 'createDocument',
    creates: 'contract',
    body: records => ({
      id: randomUUID(),
      type: 'invoice',
      docDate: '2027-01-08',
      ...buildDocumentBody(records),
    }),
    statuses: { 201: EVERYONE },
  },
  {
    operationId: 'updateDocument',
    record: 'draft',
    body: buildDocumentBody,
    statuses: { 200: ['employee'] },
  },
  {
    operationId: 'updateDocument',
    record: 'invoice',
    body: buildDocumentBody,
    statuses: { 200: ['employee', 'admin'], 403: ['approver', 'accountant'] },
  },
  {
    operationId: 'updateDocument',
    record: 'addressedDocument',
    body: buildDocumentBody,
    statuses: { 200: OWNER_PARTICIPANT_ADMIN },
  },
  {
    operationId: 'updateDocument',
    record: 'sharedDocument',
    body: buildDocumentBody,
    statuses: { 200: ['employee', 'admin'], 403: ['approver', 'participant'] },
  },
  { operationId: 'deleteDocument', record: 'draft', statuses: { 204: ['employee'] } },
  { operationId: 'registerDocument', record: 'draft', statuses: { 200: ['employee'] } },
  { operationId: 'archiveDocument', record: 'contract', statuses: OWNER_OR_ADMIN },
  { operationId: 'unarchiveDocument', record: 'archivedDocument', statuses: OWNER_OR_ADMIN },
  { operationId: 'markInvoicePaid', record: 'invoice', statuses: FINANCE_ONLY },
  { operationId: 'markInvoiceUnpaid', record: 'paidInvoice', statuses: FINANCE_ONLY },
  {
    operationId: 'shareDocument',
    record: 'contract',
    body: ({ colleague }) => ({ isSharedWithCompany: false, sharedWithUserIds: [colleague.id] }),
    statuses: OWNER_OR_ADMIN,
  },
];
