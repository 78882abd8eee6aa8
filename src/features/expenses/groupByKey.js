/** A list section for each of `keys`, in their order. */
export function groupByKey(keys, items, getKey) {
  return keys.map(key => ({ key, items: items.filter(item => getKey(item) === key) }));
}
