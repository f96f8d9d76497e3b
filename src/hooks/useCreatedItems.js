import { useEffect, useRef } from 'react';

/**
 * Returns `beginCreation()`, to call before opening an editor above this screen. The next `items`
 * whose ids appear after that call are passed to `onCreated`, once.
 */
export function useCreatedItems(items, onCreated) {
  const knownIdsRef = useRef(null);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const createdItems = knownIds ? items.filter(item => !knownIds.has(item.id)) : [];
    if (createdItems.length > 0) {
      knownIdsRef.current = null;
      onCreated(createdItems);
    }
  }, [items, onCreated]);

  return function beginCreation() {
    knownIdsRef.current = new Set(items.map(item => item.id));
  };
}
