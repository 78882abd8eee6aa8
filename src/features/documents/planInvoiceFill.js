import { MAX_NAME_LENGTH } from '@parafa/domain/limits';
import { parseAmountInput } from '@parafa/domain/money';
import { pickFields } from '@parafa/domain/records';
import { isBlank } from '@parafa/domain/validation';

/** An amount means nothing without its currency, so the two are filled or kept together. */
const FIELD_GROUPS = [
  ['type'],
  ['title'],
  ['counterpartyId'],
  ['docDate'],
  ['amountGross', 'currency'],
  ['dueDate'],
  ['externalNumber'],
];

/** @param {import('../../api/schema').Invoice} invoice */
export function toInvoiceValues(invoice, { company, t, formatAmountInput }) {
  const title = `${t(`invoices.kind.${invoice.kind}`)} ${invoice.externalNumber}`;
  return {
    ...pickFields(invoice, ['docDate', 'currency', 'dueDate', 'externalNumber']),
    type: 'invoice',
    title: title.slice(0, MAX_NAME_LENGTH),
    counterpartyId: company?.id ?? null,
    amountGross: formatAmountInput(invoice.amountGross),
  };
}

function isSameValue(field, first, second) {
  return field === 'amountGross'
    ? parseAmountInput(first) === parseAmountInput(second)
    : first === second;
}

/**
 * Splits `invoiceValues` into those that fill the form at once, and those that would overwrite the
 * user's input and so need consent.
 *
 * @param {object} replaceableValues Values that the app put in the form, such as today's date.
 */
export function planInvoiceFill({ values, invoiceValues, replaceableValues }) {
  const isUserInput = field =>
    !isBlank(values[field]) && values[field] !== replaceableValues[field];
  const isDifferent = field => !isSameValue(field, values[field], invoiceValues[field]);

  const emptyFields = FIELD_GROUPS.filter(group => !group.some(isUserInput)).flat();
  const conflictingFields = FIELD_GROUPS.filter(group => group.some(isUserInput))
    .flat()
    .filter(field => invoiceValues[field] !== null && isDifferent(field));
  return {
    filledValues: pickFields(invoiceValues, emptyFields),
    conflictingValues: pickFields(invoiceValues, conflictingFields),
  };
}
