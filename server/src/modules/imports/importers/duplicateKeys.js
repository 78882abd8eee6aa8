/**
 * A record is a duplicate when one of its `lookupKeys` is among another record's `keys`.
 *
 * @typedef {{ keys: string[], lookupKeys: string[] }} DuplicateKeys
 */

/** @returns {DuplicateKeys} */
export function getUniqueKeys(key) {
  return { keys: [key], lookupKeys: [key] };
}

/**
 * Two records with an `identifier` are compared by it, and any other pair by `nameKey`.
 *
 * @returns {DuplicateKeys}
 */
export function getIdentifierOrNameKeys(identifier, nameKey) {
  const [anyName, unidentifiedName] = [`name:${nameKey}`, `unidentified:${nameKey}`];
  if (!identifier) return { keys: [anyName, unidentifiedName], lookupKeys: [anyName] };
  const identifierKey = `identifier:${identifier}`;
  return { keys: [anyName, identifierKey], lookupKeys: [identifierKey, unidentifiedName] };
}

export function isDuplicateOfAny(record, otherRecords, getDuplicateKeys) {
  const { lookupKeys } = getDuplicateKeys(record);
  return otherRecords.some(other =>
    getDuplicateKeys(other).keys.some(key => lookupKeys.includes(key)),
  );
}
