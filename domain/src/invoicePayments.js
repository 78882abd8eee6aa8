import { hasFinanceAccess } from './users.js';

/** An invoice in another status is not expected to be paid, although it can be marked as paid. */
export const PAYABLE_STATUSES = ['registered', 'in_workflow', 'approved'];

export function isNumberedInvoice(document) {
  return document.type === 'invoice' && document.status !== 'draft';
}

export function isUnpaidInvoice(document) {
  return (
    document.type === 'invoice' && !document.paidAt && PAYABLE_STATUSES.includes(document.status)
  );
}

/** @param {string} today `YYYY-MM-DD` */
export function isPaymentOverdue(invoice, today) {
  return isUnpaidInvoice(invoice) && invoice.dueDate !== null && invoice.dueDate < today;
}

export function canMarkPayment(user, document) {
  return hasFinanceAccess(user) && isNumberedInvoice(document);
}

export function markInvoicePaid(invoice, { userId, now }) {
  return invoice.paidAt ? invoice : { ...invoice, paidAt: now, paidBy: userId };
}

export function markInvoiceUnpaid(invoice) {
  return { ...invoice, paidAt: null, paidBy: null };
}
