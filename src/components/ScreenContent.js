import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { SCREEN_GUTTER, spacing } from '../theme';

const FLOATING_BUTTON_CLEARANCE = 68;

function useScrollProps({ hasFloatingButton, contentContainerStyle, ...props }) {
  const paddingBottom =
    useBottomInset() + spacing.lg + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  return {
    contentContainerStyle: [styles.content, { paddingBottom }, contentContainerStyle],
    keyboardShouldPersistTaps: 'handled',
    ...props,
  };
}

/** The scrolling body of a screen, with the gutter, a gap between children and the safe area. */
export function ScreenScrollView(props) {
  return <ScrollView {...useScrollProps(props)} />;
}

/** The virtualised counterpart of ScreenScrollView. Items are keyed by `id` by default. */
export function ScreenList(props) {
  return <FlatList keyboardDismissMode="on-drag" windowSize={7} {...useScrollProps(props)} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
