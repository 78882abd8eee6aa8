import { ValidationError } from '../http/errors.js';

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** Returns the cursor's values, or null unless they have the `typeof` types in `expectedTypes`. */
export function parseCursor(cursor, expectedTypes) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return expectedTypes.every((type, index) => typeof values[index] === type) ? values : null;
  } catch {
    return null;
  }
}

export function decodeCursor(cursor, expectedTypes) {
  const values = parseCursor(cursor, expectedTypes);
  if (!values) throw new ValidationError([{ field: 'cursor', code: 'invalid' }]);
  return values;
}
