const MAX_FULL_NAME_LENGTH = 12;

/** The hero's three columns share one line, so a long name keeps only the initial of its first word. */
export function abbreviateName(name) {
  return name.length > MAX_FULL_NAME_LENGTH ? name.replace(/^(\S)\S+ /u, '$1. ') : name;
}
