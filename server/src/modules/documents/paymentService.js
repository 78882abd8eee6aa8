import { canMarkPayment, markInvoicePaid, markInvoiceUnpaid } from '@parafa/domain/invoicePayments';

import { commitDocument } from './service.js';
import { assertPermitted } from '../../http/errors.js';
import { getReadableRecord } from '../../records/readableRecords.js';
import { assertNoConflict, assertState } from '../../records/writeGuards.js';

function getPayableInvoice(context, id, baseUpdatedAt) {
  const document = getReadableRecord(context, 'document', id);
  assertPermitted(canMarkPayment(context.user, document), `change the payment of document ${id}`);
  assertNoConflict(context, 'document', id, baseUpdatedAt);
  return document;
}

export function recordPayment(context, id, { baseUpdatedAt }) {
  const previous = getPayableInvoice(context, id, baseUpdatedAt);
  assertState(previous.paidAt !== null && 'invoice_paid', 'document', previous);
  commitDocument(context, {
    action: 'mark-paid',
    previous,
    document: markInvoicePaid(previous, context),
  });
}

export function revertPayment(context, id, { baseUpdatedAt }) {
  const previous = getPayableInvoice(context, id, baseUpdatedAt);
  assertState(previous.paidAt === null && 'invoice_not_paid', 'document', previous);
  commitDocument(context, {
    action: 'mark-unpaid',
    previous,
    document: markInvoiceUnpaid(previous),
  });
}
