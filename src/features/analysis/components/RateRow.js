import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAX_FONT_SCALE, spacing } from '../../../theme';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { IntervalBar } from './IntervalBar';

// Below this window width, at the default text size, the bar is too short between the texts.
const MIN_INLINE_WIDTH = 360;

/** A label, a drawn rate, its value and its bounds. Consecutive rows align in columns. */
export function RateRow({ label, interval, isMuted }) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const isInline = width / scale >= MIN_INLINE_WIDTH;
  const bar = <IntervalBar interval={interval} isMuted={isMuted} />;
  return (
    <View>
      <View style={styles.line}>
        <AppText
          variant="detail"
          color="textSecondary"
          style={isInline ? { minWidth: 84 * scale } : styles.fill}
        >
          {label}
        </AppText>
        {isInline && bar}
        <AppText variant="labelStrong" align="right" isTabular style={{ minWidth: 40 * scale }}>
          {formatEstimate(interval)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          isTabular
          style={{ minWidth: 54 * scale }}
        >
          {interval && formatInterval(interval)}
        </AppText>
      </View>
      {!isInline && <View style={styles.barLine}>{bar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  barLine: { flexDirection: 'row', paddingVertical: spacing.xs },
  fill: { flex: 1 },
});
