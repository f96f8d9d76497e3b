import { startTransition, useEffect, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

/**
 * Returns `value` one frame late. Unlike with useDeferredValue, the render that it causes cannot
 * start before the current one is painted.
 */
export function useValueAfterPaint(value) {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => runAfterPaint(() => startTransition(() => setPaintedValue(value))), [value]);
  return paintedValue;
}
