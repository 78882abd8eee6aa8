import { getDocumentSearchValues } from '@parafa/domain/documents';
import { PAYABLE_STATUSES } from '@parafa/domain/invoicePayments';
import { toMinorUnits } from '@parafa/domain/money';

import { getAccessPredicate } from '../../access/accessPredicate.js';
import { toAmountSql, toBooleanSql } from '../../db/jsonColumns.js';
import { listBySortKey, listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';
import { toSqlList } from '../../db/toSqlList.js';
import { DUPLICATE_OF_REGISTER_NO_SQL, updateInvoiceKey } from '../invoices/repository.js';

const DOCUMENT_JSON = `json_object(
  'id', id, 'orgId', org_id, 'registerNo', register_no, 'title', title, 'type', type,
  'status', status, 'previousStatus', previous_status, 'counterpartyId', counterparty_id,
  'counterpartyName', (SELECT name FROM companies WHERE companies.id = counterparty_id),
  'duplicateOfRegisterNo', ${DUPLICATE_OF_REGISTER_NO_SQL}, 'addresseeId', addressee_id,
  'docDate', doc_date, 'description', description, 'externalNumber', external_number,
  'amountGross', ${toAmountSql('amount_gross')}, 'currency', currency, 'dueDate', due_date,
  'ownerId', owner_id, 'isSharedWithCompany', ${toBooleanSql('is_shared_with_company')},
  'sharedWithUserIds', json(shared_with_user_ids), 'paidAt', paid_at, 'paidBy', paid_by,
  'registeredAt', registered_at, 'registeredBy', registered_by, 'createdAt', created_at,
  'updatedAt', updated_at,
  'versions', (SELECT json_group_array(json_object(
      'id', version.id, 'documentId', document_id, 'attachmentId', attachment_id,
      'versionNo', version_no, 'fileKey', file_key, 'fileName', file_name, 'mimeType', mime_type,
      'sizeBytes', size_bytes, 'createdBy', created_by, 'createdAt', version.created_at
    ) ORDER BY version.sequence)
   FROM document_versions AS version JOIN files USING (file_key)
   WHERE document_id = documents.id))`;

function toRow(document) {
  return {
    ...document,
    amountGross: document.amountGross === null ? null : toMinorUnits(document.amountGross),
    isSharedWithCompany: Number(document.isSharedWithCompany),
    sharedWithUserIds: JSON.stringify(document.sharedWithUserIds),
  };
}

const UNPAID_INVOICE_SQL = `documents.type = 'invoice' AND documents.paid_at IS NULL
  AND documents.status IN ${toSqlList(PAYABLE_STATUSES)}`;

export const DOCUMENT_LIST = {
  entity: 'document',
  recordSql: DOCUMENT_JSON,
  filters: {
    type: { anyOfColumn: 'documents.type' },
    status: { anyOfColumn: 'documents.status' },
    ownerId: { sql: 'documents.owner_id = @ownerId', isSelective: true },
    counterpartyId: { sql: 'documents.counterparty_id = @counterpartyId', isSelective: true },
    isUnpaidInvoice: { sql: UNPAID_INVOICE_SQL, isSelective: true },
  },
};

/** The index `documents_by_unpaid_invoice` holds this expression. */
const DUE_DATE_LIST = { ...DOCUMENT_LIST, sortKeySql: "ifnull(documents.due_date, '9999-12-31')" };

export function findDocument(database, id) {
  return database.getJson(`SELECT ${DOCUMENT_JSON} FROM documents WHERE id = @id`, { id });
}

export function listDocuments(database, user, query) {
  return query.isUnpaidInvoice
    ? listBySortKey(database, user, DUE_DATE_LIST, query)
    : listNewestFirst(database, user, DOCUMENT_LIST, query);
}

/** @param {string} today `YYYY-MM-DD` */
export function countUnpaidInvoices(database, user, today) {
  return database.getRow(
    `SELECT count(*) AS unpaidCount, count(*) FILTER (WHERE due_date < @today) AS overdueCount
     FROM documents INDEXED BY documents_by_unpaid_invoice
     WHERE ${UNPAID_INVOICE_SQL} AND ${getAccessPredicate('document')}`,
    { ...user.accessParameters, today },
  );
}

export function reindexDocument(database, id) {
  updateSearchIndex(
    database,
    { entity: 'document', id },
    getDocumentSearchValues(findDocument(database, id)),
  );
}

/** Saves everything but `versions`. */
export function saveDocument(database, document) {
  database.execute(
    `INSERT INTO documents (id, org_id, register_no, title, type, status, previous_status,
       counterparty_id, addressee_id, doc_date, description, external_number, amount_gross, currency,
       due_date, owner_id, is_shared_with_company, shared_with_user_ids, registered_at,
       registered_by, created_at)
     VALUES (@id, @orgId, @registerNo, @title, @type, @status, @previousStatus,
       @counterpartyId, @addresseeId, @docDate, @description, @externalNumber, @amountGross, @currency,
       @dueDate, @ownerId, @isSharedWithCompany, @sharedWithUserIds, @registeredAt,
       @registeredBy, @createdAt)
     ON CONFLICT (id) DO UPDATE SET register_no = @registerNo, title = @title, type = @type,
       status = @status, previous_status = @previousStatus, counterparty_id = @counterpartyId,
       addressee_id = @addresseeId, doc_date = @docDate, description = @description,
       external_number = @externalNumber, amount_gross = @amountGross, currency = @currency,
       due_date = @dueDate, owner_id = @ownerId, is_shared_with_company = @isSharedWithCompany,
       shared_with_user_ids = @sharedWithUserIds, registered_at = @registeredAt,
       registered_by = @registeredBy, paid_at = @paidAt, paid_by = @paidBy`,
    toRow(document),
  );
  updateInvoiceKey(database, document);
}

export function deleteDocumentRow(database, id) {
  removeFromSearchIndex(database, { entity: 'document', id });
  database.execute('DELETE FROM documents WHERE id = @id', { id });
}

export function incrementRegisterCounter(database, { orgId, type, year }) {
  return database.getValue(
    `INSERT INTO register_counters (org_id, type, year, last_sequence) VALUES (@orgId, @type, @year, 1)
     ON CONFLICT DO UPDATE SET last_sequence = last_sequence + 1
     RETURNING last_sequence`,
    { orgId, type, year },
  );
}

export function findDocumentIdOfVersion(database, id) {
  return database.getValue('SELECT document_id FROM document_versions WHERE id = @id', { id });
}

export function insertVersion(database, version) {
  database.execute(
    `INSERT INTO document_versions (id, org_id, document_id, attachment_id, version_no, file_key, created_by, created_at)
     VALUES (@id, @orgId, @documentId, @attachmentId, @versionNo, @fileKey, @createdBy, @createdAt)`,
    version,
  );
}

export function deleteAttachmentRows(database, { documentId, attachmentId }) {
  database.execute(
    'DELETE FROM document_versions WHERE document_id = @documentId AND attachment_id = @attachmentId',
    { documentId, attachmentId },
  );
}
