import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` in a component's first render, and then all of them. */
export function useMountedItems(items, initialCount) {
  const isTruncated = useDeferredValue(false, items.length > initialCount);
  return isTruncated ? items.slice(0, initialCount) : items;
}
