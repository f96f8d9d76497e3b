import { StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { radii, SCREEN_GUTTER, spacing } from '../theme';
import { Button } from './Button';

/** Floats over a ScreenList or ScreenScrollView that sets `hasFloatingButton`. */
export function FloatingButton({ icon = 'plus', ...props }) {
  const bottom = useBottomInset() + spacing.lg;
  return <Button icon={icon} style={[styles.button, { bottom }]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.xl,
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
});
