import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { isAmount, isCurrencyCode } from './money.js';

/** @typedef {{ field: string, code: string }} FieldError */

/**
 * Each `check…` function returns an error code, or null for a valid value.
 *
 * @param {Record<string, string | null | false>} codesByField
 * @returns {FieldError[]}
 */
export function collectErrors(codesByField) {
  return Object.entries(codesByField)
    .filter(([, code]) => code)
    .map(([field, code]) => ({ field, code }));
}

/** Turns the errors of a child row into those of its parent: `name` becomes `steps.0.name`. */
export function prefixErrors(prefix, errors) {
  return errors.map(error => ({ ...error, field: `${prefix}.${error.field}` }));
}

export function isBlank(value) {
  return value === null || value === undefined || String(value).trim() === '';
}

/** Trims `text`, and stores an empty optional field as null. */
export function trimToNull(text) {
  return isBlank(text) ? null : text.trim();
}

export function checkRequired(value) {
  return isBlank(value) ? 'required' : null;
}

export function checkName(name) {
  return name?.length > MAX_NAME_LENGTH ? 'name_too_long' : null;
}

export function checkRequiredName(name) {
  return checkRequired(name) ?? checkName(name);
}

export function checkText(text) {
  return text?.length > MAX_TEXT_LENGTH ? 'text_too_long' : null;
}

export function checkRequiredText(text) {
  return checkRequired(text) ?? checkText(text);
}

export function checkUniqueIds(rows) {
  return new Set(rows.map(row => row.id)).size < rows.length ? 'duplicate_id' : null;
}

/** Whether `text` is an existing `YYYY-MM-DD`. `Date` turns 30 February into a day in March. */
export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text));
}

export function checkAmount(amount) {
  return isBlank(amount) || isAmount(amount) ? null : 'invalid_amount';
}

export function checkCurrency(currency) {
  return isBlank(currency) || isCurrencyCode(currency) ? null : 'invalid_currency';
}

export function checkEmail(email) {
  if (isBlank(email)) return null;
  return (
    checkName(email) ?? (/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email) ? null : 'invalid_email')
  );
}
