import { pickFields } from './records.js';
import { checkRequiredName, collectErrors } from './validation.js';

export const EXPENSE_CATEGORY_FIELDS = ['name', 'active'];

export function editExpenseCategory(category, input) {
  const edited = { ...category, ...pickFields(input, EXPENSE_CATEGORY_FIELDS) };
  return { ...edited, name: edited.name.trim() };
}

export function buildExpenseCategory(input, { now }) {
  return editExpenseCategory({ id: input.id, active: true, createdAt: now }, input);
}

/** @param {object[]} categories All of the organisation's, archived ones included. */
export function validateExpenseCategory({ id, name }, categories) {
  const isNameUsed = categories.some(
    other => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  return collectErrors({ name: checkRequiredName(name) ?? (isNameUsed && 'category_name_in_use') });
}
