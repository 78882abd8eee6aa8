import { getRegisteredInvoiceKey } from '@parafa/domain/invoiceDuplicates';

import { moveToEndOfChangeLog } from '../../db/changeLog.js';

/** Within one millisecond the numbers decide, and INV/2027/9 precedes INV/2027/10. */
const REGISTRATION_ORDER = 'other.registered_at, length(other.register_no), other.register_no';

/** For a row of `documents`: the number of the first invoice with its key, unless that is its own. */
export const DUPLICATE_OF_REGISTER_NO_SQL = `nullif(
  (SELECT other.register_no FROM documents AS other
   WHERE other.org_id = documents.org_id AND other.invoice_key = documents.invoice_key
   ORDER BY ${REGISTRATION_ORDER} LIMIT 1),
  documents.register_no)`;

/** Searches the whole organisation, without the access predicate, and so reads only the number. */
export function findDuplicateRegisterNo(database, { orgId, invoiceKey, documentId = null }) {
  return database.getValue(
    `SELECT other.register_no FROM documents AS other
     WHERE other.org_id = @orgId AND other.invoice_key = @invoiceKey AND other.id IS NOT @documentId
     ORDER BY ${REGISTRATION_ORDER} LIMIT 1`,
    { orgId, invoiceKey, documentId },
  );
}

/** A new key can change the mark of invoices registered later, so devices must pull those again. */
export function updateInvoiceKey(database, document) {
  const { id, orgId, registeredAt } = document;
  const invoiceKey = getRegisteredInvoiceKey(document);
  const previousKey = database.getValue('SELECT invoice_key FROM documents WHERE id = @id', { id });
  if (invoiceKey === previousKey) return;

  const affectedIds = database.getValues(
    `SELECT id FROM documents
     WHERE org_id = @orgId AND invoice_key IN (@invoiceKey, @previousKey)
       AND registered_at >= @registeredAt AND id <> @id`,
    { id, orgId, invoiceKey, previousKey, registeredAt },
  );
  database.execute('UPDATE documents SET invoice_key = @invoiceKey WHERE id = @id', {
    id,
    invoiceKey,
  });
  for (const affectedId of affectedIds) {
    moveToEndOfChangeLog(database, { orgId, entity: 'document', id: affectedId });
  }
}
