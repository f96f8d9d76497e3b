import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../theme';

const FormScrollContext = createContext(null);

/** Returns the enclosing FormScrollView's `{revealView, scrollOffset, contentRef, contentHeight}`. */
export function useFormScroll() {
  return useContext(FormScrollContext);
}

/** A scroll view that keeps the last revealed view visible when the keyboard shrinks it. */
export function FormScrollView({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const lastRevealRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  const revealView = useCallback(
    (viewRef, topClearance = spacing.md) => {
      lastRevealRef.current = { viewRef, topClearance };
      viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minimumOffset = top + height + spacing.md - viewportHeightRef.current;
        const maximumOffset = top - topClearance;
        const offset = Math.min(Math.max(scrollOffset.get(), minimumOffset), maximumOffset);
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      });
    },
    [scrollOffset],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportHeightRef.current;
    viewportHeightRef.current = layout.height;
    if (hasShrunk && lastRevealRef.current) {
      revealView(lastRevealRef.current.viewRef, lastRevealRef.current.topClearance);
    }
  }

  const formScroll = useMemo(
    () => ({ revealView, scrollOffset, contentRef, contentHeight }),
    [revealView, scrollOffset, contentHeight],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onScrollBeginDrag={() => (lastRevealRef.current = null)}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
