import { View } from 'react-native';
import { createStyleHook, radii } from '../../../theme';

const DOT_SIZE = 12;

function formatOffset(proportion) {
  return `${proportion * 100}%`;
}

/** Draws a proportion as a dot, and its `interval` as a band, on a track from 0% to 100%. */
export function IntervalBar({ interval, isMuted }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {interval && (
        <>
          <View
            style={[
              styles.band,
              isMuted && styles.mutedMark,
              {
                left: formatOffset(interval.lower),
                width: formatOffset(interval.upper - interval.lower),
              },
            ]}
          />
          <View
            style={[
              styles.dot,
              isMuted && styles.mutedMark,
              { left: formatOffset(interval.estimate) },
            ]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    backgroundColor: colors.muted,
    borderRadius: radii.pill,
    flex: 1,
    height: 6,
    marginHorizontal: DOT_SIZE / 2,
  },
  band: {
    backgroundColor: colors.accentText,
    borderRadius: radii.pill,
    height: 6,
    opacity: 0.45,
    position: 'absolute',
  },
  dot: {
    backgroundColor: colors.accentText,
    borderRadius: radii.pill,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    position: 'absolute',
    top: -3,
    width: DOT_SIZE,
  },
  mutedMark: { backgroundColor: colors.textSecondary },
}));
