import { View } from 'react-native';
import { createStyleHook, radii, useAppTheme } from '../../../theme';

const DOT_SIZE = 12;
const HEIGHT = 22;

/** Draws an estimate as a dot and its `interval` as a band, on an axis from −`limit` to `limit`. */
export function EffectBar({ interval, limit, color, style }) {
  const styles = useStyles();
  const backgroundColor = useAppTheme().colors[color];
  const formatWidth = width => `${(50 * width) / limit}%`;
  const formatOffset = value => formatWidth(value + limit);
  return (
    <View aria-hidden style={[styles.axis, style]}>
      <View style={styles.zeroLine} />
      <View
        style={[
          styles.band,
          {
            backgroundColor,
            left: formatOffset(interval.lower),
            width: formatWidth(interval.upper - interval.lower),
          },
        ]}
      />
      <View style={[styles.dot, { backgroundColor, left: formatOffset(interval.estimate) }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  axis: { height: HEIGHT },
  zeroLine: {
    backgroundColor: colors.textSecondary,
    height: HEIGHT,
    left: '50%',
    position: 'absolute',
    width: 1,
  },
  band: {
    borderRadius: radii.pill,
    height: 6,
    opacity: 0.45,
    position: 'absolute',
    top: (HEIGHT - 6) / 2,
  },
  dot: {
    borderRadius: radii.pill,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    position: 'absolute',
    top: (HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
  },
}));
