import { createSearchKey, createSortKey } from '@parafa/domain/search';

/** Records are immutable, so a value derived from one is computed once and dropped with it. */
export function memoizeByRecord(getValue) {
  const values = new WeakMap();
  return record => {
    let value = values.get(record);
    if (value === undefined) {
      value = getValue(record);
      values.set(record, value);
    }
    return value;
  };
}

export function createSearchKeyGetter(getSearchValues) {
  return memoizeByRecord(record => createSearchKey(getSearchValues(record)));
}

export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts after every date and timestamp. */
const NO_DATE = 'none';

export function compareDatesNullLast(first, second) {
  return compareStrings(first ?? NO_DATE, second ?? NO_DATE);
}

/** A comparator in Polish alphabetical order. It exposes `getSortKey` to `sortRecords`. */
export function createNameComparator(getName) {
  const getSortKey = memoizeByRecord(record => createSortKey(getName(record)));
  const compareNames = (first, second) => compareStrings(getSortKey(first), getSortKey(second));
  return Object.assign(compareNames, { getSortKey });
}

export function compareNewestFirst(first, second) {
  return compareStrings(second.createdAt, first.createdAt);
}
