import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ImageThemeProvider, radii, SCREEN_GUTTER } from '../../../theme';
import { darkColors } from '../../../theme/colors';

// Every phone lays a card out at this width, and so shares the same image.
const CARD_WIDTH = 358;
const MAX_PREVIEW_SCALE = 1.2;

/** Shows the card in `children`, scaled to the screen. `capture` comes from useImageCapture. */
export function CardPreview({ teamColor, capture: { captureProps, viewHeight }, children }) {
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const scale = Math.min(availableWidth / CARD_WIDTH, MAX_PREVIEW_SCALE);
  // A transform does not change the layout, so the margins make up the difference in height.
  const scaleStyle = { marginVertical: (viewHeight * (scale - 1)) / 2, transform: [{ scale }] };
  // The captured view is square and opaque. Only its parent is rounded and scaled.
  return (
    <View style={[styles.mask, scaleStyle]}>
      <View testID="shared-image" collapsable={false} style={styles.image} {...captureProps}>
        <ImageThemeProvider teamColor={teamColor}>{children}</ImageThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { alignSelf: 'center', borderRadius: radii.xl, overflow: 'hidden', width: CARD_WIDTH },
  image: { backgroundColor: darkColors.card },
});
