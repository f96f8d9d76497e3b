import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { createStyleHook, SCREEN_GUTTER, spacing } from '../theme';

/** Holds a screen's primary action above the safe area. */
export function BottomBar({ children }) {
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
  },
}));
