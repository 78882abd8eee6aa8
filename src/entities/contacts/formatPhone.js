import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Spaces a stored E.164 number for reading: `+48 601 234 567`. */
export function formatPhone(phone) {
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}
