import { isBlank } from './validation.js';

/**
 * libphonenumber-js's `parsePhoneNumberFromString`, passed in because this package has no dependencies.
 *
 * @typedef {(text: string, options: object) => { number: string, isValid: () => boolean } | undefined} ParsePhoneNumber
 */

function toE164(phone, parsePhoneNumber) {
  // The parser rejects a country code in brackets, as in `(+48) 601234567`.
  const text = phone.trim().replace(/^\((\+\d+)\)/, '$1');
  const phoneNumber = parsePhoneNumber(text, { defaultCountry: 'PL', extract: false });
  // E.164 has no extension, and dropping one would lose what the user typed.
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function checkPhone(phone, parsePhoneNumber) {
  return isBlank(phone) || toE164(phone, parsePhoneNumber) ? null : 'invalid_phone';
}

/** Returns `input` with its phone in E.164. One that does not parse is left for `checkPhone`. */
export function normalizePhoneField(input, parsePhoneNumber) {
  if (isBlank(input.phone)) return input;
  return { ...input, phone: toE164(input.phone, parsePhoneNumber) ?? input.phone };
}

/** A phone number is found with and without Poland's country code. */
export function getPhoneSearchValues(phone) {
  return [phone, phone?.replace('+48', '')];
}
