import { View } from 'react-native';
import { createStyleHook, radii, useAppTheme } from '../../../theme';

const HALF_WIDTH = 32;
const MIN_BAR_WIDTH = 3;

/**
 * A bar from the centre, to the right for a positive `change`, over a band of ± `noiseThreshold`.
 * `maxChange` reaches the edge. `color` is a theme color key.
 */
export function ChangeBar({ change, noiseThreshold, maxChange, color }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const scale = HALF_WIDTH / (maxChange || 1);
  const width = Math.max(Math.abs(change) * scale, MIN_BAR_WIDTH);
  const left = change < 0 ? HALF_WIDTH - width : HALF_WIDTH;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.band, { width: Math.max(2 * (noiseThreshold ?? 0) * scale, 1) }]} />
      <View style={[styles.bar, { backgroundColor: colors[color], left, width }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { alignItems: 'center', justifyContent: 'center', width: 2 * HALF_WIDTH },
  band: { backgroundColor: colors.divider, borderRadius: 3, height: 26 },
  bar: { borderRadius: radii.pill, height: 6, position: 'absolute', top: 10 },
}));
