import { checkPhone, getPhoneSearchValues } from './phones.js';
import { pickFields } from './records.js';
import {
  checkEmail,
  checkName,
  checkRequired,
  checkRequiredName,
  collectErrors,
  trimToNull,
} from './validation.js';

export const CONTACT_FIELDS = ['companyId', 'name', 'role', 'phone', 'email'];

/** `input.companyName` is for the phone's overlay. The server reads the name from the company. */
export function editContact(contact, input) {
  const edited = { ...contact, ...pickFields(input, [...CONTACT_FIELDS, 'companyName']) };
  return {
    ...edited,
    name: edited.name.trim(),
    role: trimToNull(edited.role),
    phone: trimToNull(edited.phone),
    email: trimToNull(edited.email),
  };
}

export function buildContact(input, { now }) {
  return editContact({ id: input.id, createdAt: now }, input);
}

/** @param {import('./phones.js').ParsePhoneNumber} parsePhoneNumber */
export function validateContact(contact, parsePhoneNumber) {
  return collectErrors({
    name: checkRequiredName(contact.name),
    companyId: checkRequired(contact.companyId),
    role: checkName(contact.role),
    phone: checkPhone(contact.phone, parsePhoneNumber),
    email: checkEmail(contact.email),
  });
}

export function getContactSearchValues({ name, role, companyName, email, phone }) {
  return [name, role, companyName, email, ...getPhoneSearchValues(phone)];
}
