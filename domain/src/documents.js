import { normalizeAmount } from './money.js';
import { getChangedFields, hasFields, pickFields } from './records.js';
import {
  checkAmount,
  checkCurrency,
  checkName,
  checkRequired,
  checkRequiredName,
  checkText,
  collectErrors,
  trimToNull,
} from './validation.js';

const REGISTER_PREFIXES = {
  incoming: 'IN',
  outgoing: 'OUT',
  internal: 'INT',
  contract: 'CON',
  invoice: 'INV',
};

export const DOCUMENT_TYPES = Object.keys(REGISTER_PREFIXES);
export const DOCUMENT_STATUSES = [
  'draft',
  'registered',
  'in_workflow',
  'approved',
  'rejected',
  'archived',
];

/** Only an invoice or a contract has these. */
export const FINANCIAL_FIELDS = ['externalNumber', 'amountGross', 'currency', 'dueDate'];
export const DOCUMENT_FIELDS = [
  'title',
  'type',
  'counterpartyId',
  'addresseeId',
  'docDate',
  'description',
  ...FINANCIAL_FIELDS,
];

/** What a payment covers. Clearing the mark on a change instead would invite a second payment. */
const PAID_FIELDS = ['counterpartyId', 'amountGross', 'currency'];

export function hasFinancialFields(type) {
  return type === 'invoice' || type === 'contract';
}

export function formatRegisterNumber({ type, year, sequence }) {
  return `${REGISTER_PREFIXES[type]}/${year}/${sequence}`;
}

export function getDocumentSearchValues(document) {
  const { title, registerNo, externalNumber, description, counterpartyName } = document;
  return [title, registerNo, externalNumber, description, counterpartyName];
}

/** An approval covers the content that was approved, so any change to it ends the approval. */
export function clearApproval(document) {
  const replaceApproved = status => (status === 'approved' ? 'registered' : status);
  return {
    ...document,
    status: replaceApproved(document.status),
    previousStatus: replaceApproved(document.previousStatus),
  };
}

/** `input.counterpartyName` is for the phone's overlay. The server reads the name from the company. */
export function editDocument(document, input) {
  const edited = { ...document, ...pickFields(input, [...DOCUMENT_FIELDS, 'counterpartyName']) };
  const amountGross = trimToNull(edited.amountGross);
  const normalized = {
    ...edited,
    title: edited.title.trim(),
    description: edited.description.trim(),
    externalNumber: trimToNull(edited.externalNumber),
    amountGross: normalizeAmount(amountGross),
    currency: trimToNull(edited.currency),
  };
  const isChanged = hasFields(getChangedFields(document, normalized, DOCUMENT_FIELDS));
  return isChanged ? clearApproval(normalized) : normalized;
}

export function buildDocument(input, { userId, now }) {
  const emptyDraft = {
    id: input.id,
    registerNo: null,
    status: 'draft',
    previousStatus: null,
    counterpartyId: null,
    counterpartyName: null,
    addresseeId: null,
    description: '',
    amountGross: null,
    currency: null,
    dueDate: null,
    ownerId: userId,
    isSharedWithCompany: false,
    sharedWithUserIds: [],
    versions: [],
    registeredAt: null,
    registeredBy: null,
    paidAt: null,
    paidBy: null,
    createdAt: now,
  };
  return editDocument(emptyDraft, input);
}

function validateFinancialFields(document) {
  if (!hasFinancialFields(document.type)) {
    const filledFields = FINANCIAL_FIELDS.filter(field => document[field] !== null);
    return filledFields.map(field => ({ field, code: 'not_applicable' }));
  }
  const { externalNumber, amountGross, currency } = document;
  return collectErrors({
    externalNumber: checkName(externalNumber),
    amountGross: checkAmount(amountGross),
    currency: checkCurrency(currency) ?? (amountGross !== null && checkRequired(currency)),
  });
}

/** A field that was empty at the payment can still be filled in. */
function validatePaidFields(document, previous) {
  if (!previous?.paidAt) return [];
  return PAID_FIELDS.filter(
    field => previous[field] !== null && document[field] !== previous[field],
  ).map(field => ({ field, code: 'fixed_by_payment' }));
}

/** @param {object} [previous] The document before the edit. */
export function validateDocument(document, previous) {
  const isTypeFixed = previous !== undefined && previous.status !== 'draft';
  const errors = collectErrors({
    title: checkRequiredName(document.title),
    type:
      checkRequired(document.type) ??
      (isTypeFixed && document.type !== previous.type && 'type_fixed'),
    docDate: checkRequired(document.docDate),
    description: checkText(document.description),
  });
  return [
    ...errors,
    ...validateFinancialFields(document),
    ...validatePaidFields(document, previous),
  ];
}

export function markRegistered(document, { userId, now }) {
  return document.status === 'draft'
    ? { ...document, status: 'registered', registeredAt: now, registeredBy: userId }
    : document;
}

/** Enters `in_workflow` or `archived`, which both remember the status to return to. */
export function suspendStatus(document, status) {
  return document.status === status
    ? document
    : { ...document, status, previousStatus: document.status };
}

export function restoreStatus(document) {
  return { ...document, status: document.previousStatus ?? document.status, previousStatus: null };
}

export function setSharing(document, { isSharedWithCompany, sharedWithUserIds }) {
  return { ...document, isSharedWithCompany, sharedWithUserIds: [...new Set(sharedWithUserIds)] };
}
