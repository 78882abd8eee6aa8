import { isBlank } from './validation.js';

/**
 * Two invoices are duplicates when their keys are equal. The key ignores the case and spacing of
 * the sender's number, and is null for a document that cannot have a duplicate.
 */
export function getInvoiceKey({ type, counterpartyId, externalNumber }) {
  if (type !== 'invoice' || !counterpartyId || isBlank(externalNumber)) return null;
  return `${counterpartyId}:${externalNumber.replace(/\s/g, '').toLowerCase()}`;
}

/** A draft is not in the register, so nothing duplicates it. */
export function getRegisteredInvoiceKey(document) {
  return document.status === 'draft' ? null : getInvoiceKey(document);
}
