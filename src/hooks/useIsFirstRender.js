import { useDeferredValue } from 'react';

/**
 * Returns true in a component's first render, and schedules a background render that returns
 * false. A screen uses it to postpone the sections that are not visible without scrolling.
 */
export function useIsFirstRender() {
  return useDeferredValue(false, true);
}
