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
