import { useState } from 'react';

/** Returns `[width, onLayout]` for a view; `width` is `initialWidth` until it is measured. */
export function useLayoutWidth(initialWidth) {
  const [width, setWidth] = useState(initialWidth);
  function handleLayout({ nativeEvent: { layout } }) {
    // A screen under another one reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }
  return [width, handleLayout];
}
