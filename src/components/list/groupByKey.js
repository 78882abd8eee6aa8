/** A `GroupedList` section for each of `keys`, in their order. Other items are omitted. */
export function groupByKey(keys, items, getKey) {
  const itemKeys = items.map(item => getKey(item));
  return keys.map(key => ({ key, items: items.filter((_item, index) => itemKeys[index] === key) }));
}
