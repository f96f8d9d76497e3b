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

/** Returns whether `items` is non-empty and contained in `selection`. */
export function hasEveryItem(selection, items) {
  const selectedItems = new Set(selection);
  return items.length > 0 && items.every(item => selectedItems.has(item));
}

/** Returns `selection` without `items` if it has them all, and with the missing ones otherwise. */
export function toggleItems(selection, items) {
  const toggledItems = new Set(items);
  return hasEveryItem(selection, items)
    ? selection.filter(item => !toggledItems.has(item))
    : [...new Set([...selection, ...items])];
}
