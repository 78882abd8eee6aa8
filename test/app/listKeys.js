export const PLURAL_SUFFIX_PATTERN = /_(zero|one|few|many|other)$/;

/** The dotted keys of a language's translations. */
export function listKeys(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'object' ? listKeys(value, `${prefix}${key}.`) : [prefix + key],
  );
}

/** The keys with each plural counted once. */
export function listBaseKeys(resources) {
  return [
    ...new Set(listKeys(resources).map(key => key.replace(PLURAL_SUFFIX_PATTERN, ''))),
  ].sort();
}
