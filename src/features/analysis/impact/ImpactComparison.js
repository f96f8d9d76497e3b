import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Note, WarningNotes } from '../components/Note';
import { RateRow } from '../components/RateRow';
import { formatDifferenceInterval, formatPoints } from '../intervalFormatting';

/** Only a significant difference is coloured as good or bad. */
function getDifferenceColor({ difference, isSignificant }) {
  if (!isSignificant) {
    return 'text';
  }
  return difference.estimate > 0 ? 'success' : 'error';
}

export function ImpactDifference({ row }) {
  if (row.difference === null) {
    return null;
  }
  return (
    <View style={styles.difference}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="heading" color={getDifferenceColor(row)}>
          {formatPoints(row.difference.estimate)}
        </AppText>{' '}
        % points
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatDifferenceInterval(row.difference)}
      </AppText>
    </View>
  );
}

/** Both win rates of an impact row with their intervals, followed by its warnings. */
export function ImpactComparison({ row }) {
  return (
    <View style={styles.comparison}>
      <RateRow label={`With · ${row.gameCountWith}`} interval={row.winRateWith} />
      <RateRow label={`Without · ${row.gameCountWithout}`} interval={row.winRateWithout} isMuted />
      <WarningNotes warnings={row.warnings} />
      {row.isSignificant && (
        <Note
          icon={row.difference.estimate > 0 ? 'trending-up' : 'trending-down'}
          color={getDifferenceColor(row)}
          text="Stands out: unlikely to be chance"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { alignItems: 'flex-end' },
  comparison: { gap: 6 },
});
