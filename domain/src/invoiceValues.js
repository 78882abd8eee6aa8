import { isAmount, isCurrencyCode, normalizeAmount, sumAmounts } from './money.js';
import { isCalendarDate } from './validation.js';
import { getLocalName, readText, XmlFileError } from './xml.js';

const DECIMAL_PATTERN = /^-?\d{1,16}(\.\d{1,8})?$/;

export function createValueError(element, path, reason) {
  const field = `${getLocalName(element)}/${path}`;
  return new XmlFileError('invoice_invalid', `element ${field} ${reason}`, field);
}

/** Each reader returns null for an absent element, and throws for a value of the wrong form. */
function readValue(element, path, isValid, expectedForm) {
  const text = readText(element, path);
  if (text === null || isValid(text)) return text;
  throw createValueError(element, path, `has value="${text.slice(0, 50)}", not ${expectedForm}`);
}

export function readDate(element, path) {
  return readValue(element, path, isCalendarDate, 'a date such as 2026-02-15');
}

export function readCurrency(element, path) {
  return readValue(element, path, isCurrencyCode, 'a currency code such as PLN');
}

export function readDecimal(element, path) {
  return readValue(element, path, text => DECIMAL_PATTERN.test(text), 'a number such as 1234.5');
}

export function readAmount(element, path) {
  const amount = readValue(element, path, isAmount, 'a decimal(12,2) amount such as 1234.50');
  return normalizeAmount(amount);
}

export function readFlag(element, path) {
  return readText(element, path) === '1';
}

export function readRequired(readElement, element, path) {
  const value = readElement(element, path);
  if (value === null) throw createValueError(element, path, 'is missing or empty');
  return value;
}

/** The sum of those elements at `paths` that are present, or null if none is. */
export function readTotal(element, paths) {
  const amounts = paths.map(path => readAmount(element, path)).filter(Boolean);
  if (amounts.length === 0) return null;
  const total = sumAmounts(amounts);
  if (!isAmount(total)) {
    throw createValueError(element, paths[0], 'is part of a total that exceeds decimal(12,2)');
  }
  return total;
}
