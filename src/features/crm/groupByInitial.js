import { createSortKey } from '@parafa/domain/search';

import { memoizeByRecord } from '../../entities/records/recordKeys';

/** In a shorter list most letters would head a single row. */
export const MIN_GROUPED_RECORD_COUNT = 50;

/** A Polish letter has a heading of its own. Any other accented letter sorts with its base letter. */
function getInitial(name) {
  const [character = ''] = name.normalize('NFC').match(/[\p{L}\p{N}]/u) ?? [];
  if (!/\p{L}/u.test(character)) return '#';
  const sortKey = createSortKey(character);
  return (sortKey.length > 1 ? character : sortKey).toUpperCase();
}

const getRecordInitial = memoizeByRecord(record => getInitial(record.name));

/** The list sections for `records` that are sorted by name. */
export function groupByInitial(records) {
  if (records.length < MIN_GROUPED_RECORD_COUNT) return [{ key: 'all', items: records }];

  const sections = new Map();
  for (const record of records) {
    const initial = getRecordInitial(record);
    if (!sections.has(initial)) sections.set(initial, { key: initial, title: initial, items: [] });
    sections.get(initial).items.push(record);
  }
  return [...sections.values()];
}
