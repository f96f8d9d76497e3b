import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAX_FONT_SCALE, spacing } from '../../../theme';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { IntervalBar } from './IntervalBar';

/** One line of a label, a drawn rate, its value and its bounds. Stacked rows align in columns. */
export function RateRow({ label, interval, isMuted }) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <AppText variant="detail" color="textSecondary" style={{ width: 80 * scale }}>
        {label}
      </AppText>
      <IntervalBar interval={interval} isMuted={isMuted} />
      <AppText variant="labelStrong" align="right" isTabular style={{ width: 38 * scale }}>
        {formatEstimate(interval)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        isTabular
        style={{ width: 54 * scale }}
      >
        {interval && formatInterval(interval)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
