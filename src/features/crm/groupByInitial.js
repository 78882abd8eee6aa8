import { createSortKey } from '@parafa/domain/search';

/** A Polish letter has a heading of its own. Any other accented letter sorts with its base letter. */
function getInitial(name) {
  const [character = ''] = name.normalize('NFC').match(/[\p{L}\p{N}]/u) ?? [];
  if (!/\p{L}/u.test(character)) return '#';
  const sortKey = createSortKey(character);
  return (sortKey.length > 1 ? character : sortKey).toUpperCase();
}

/** The list sections for `records` that are sorted by name. */
export function groupByInitial(records) {
  const sections = new Map();
  for (const record of records) {
    const initial = getInitial(record.name);
    if (!sections.has(initial)) sections.set(initial, { key: initial, title: initial, items: [] });
    sections.get(initial).items.push(record);
  }
  return [...sections.values()];
}
