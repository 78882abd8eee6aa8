import { isPaymentOverdue, isUnpaidInvoice } from '@parafa/domain/invoicePayments';
import { useMemo } from 'react';

import { DOCUMENT_LIST } from '../../../entities/documents/documentList';
import { compareDatesNullLast, compareStrings } from '../../../entities/records/recordKeys';
import { useRecordList } from '../../../entities/records/useRecordList';
import { useToday } from '../../../entities/records/useToday';

const UNPAID_INVOICES = { filter: isUnpaidInvoice, params: { isUnpaidInvoice: true } };

/** The order of the server's pages. */
function compareByDueDate(first, second) {
  return (
    compareDatesNullLast(first.dueDate, second.dueDate) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

const INVOICE_LIST = { ...DOCUMENT_LIST, compare: compareByDueDate };

function groupByUrgency(invoices, today) {
  return {
    overdue: invoices.filter(invoice => isPaymentOverdue(invoice, today)),
    upcoming: invoices.filter(invoice => invoice.dueDate && !isPaymentOverdue(invoice, today)),
    undated: invoices.filter(invoice => !invoice.dueDate),
  };
}

/** The earliest due date first. */
export function useUnpaidInvoices(query) {
  const today = useToday();
  const list = useRecordList(INVOICE_LIST, { ...UNPAID_INVOICES, query });
  const groups = useMemo(() => groupByUrgency(list.records, today), [list.records, today]);
  return { list, groups, today };
}
