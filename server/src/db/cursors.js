import { ValidationError } from '../http/errors.js';

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function hasType(value, type) {
  return type === 'number' ? Number.isSafeInteger(value) : typeof value === type;
}

/** Returns the cursor's values, or null unless they have `expectedTypes`: `string`, or an integer `number`. */
export function parseCursor(cursor, expectedTypes) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const isValid =
      Array.isArray(values) && expectedTypes.every((type, index) => hasType(values[index], type));
    return isValid ? values : null;
  } catch {
    return null;
  }
}

export function decodeCursor(cursor, expectedTypes) {
  const values = parseCursor(cursor, expectedTypes);
  if (!values) throw new ValidationError([{ field: 'cursor', code: 'invalid' }]);
  return values;
}
