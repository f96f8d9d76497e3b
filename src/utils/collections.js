/** Returns a Map from each key to its items, both in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById(items) {
  return new Map(items.map(item => [item.id, item]));
}

/** Returns a copy of `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
