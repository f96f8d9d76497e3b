import { useEffect, useState } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useFormScroll } from '../form/FormScrollView';

/** Returns a style that keeps a header at the top of the form's viewport for `maxOffset` points. */
export function useStickyHeaderStyle(containerRef, maxOffset) {
  const { contentHeight, contentRef, scrollOffset } = useFormScroll();
  const [containerTop, setContainerTop] = useState(null);

  // A change above the container moves it without a layout event, but changes contentHeight.
  useEffect(() => {
    if (contentHeight > 0) {
      containerRef.current.measureLayout(contentRef.current, (_left, top) => setContainerTop(top));
    }
  }, [containerRef, contentHeight, contentRef]);

  return useAnimatedStyle(() => {
    const offset = containerTop === null ? 0 : scrollOffset.get() - containerTop;
    return { transform: [{ translateY: Math.min(Math.max(offset, 0), maxOffset) }] };
  });
}
