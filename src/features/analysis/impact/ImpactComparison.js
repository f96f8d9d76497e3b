import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Note, WarningNotes } from '../components/Note';
import { RateRow } from '../components/RateRow';
import { formatDifferenceInterval, formatPoints } from '../intervalFormatting';
import { describeEarlierGames, getImpactColor, getImpactVerdict } from './describeImpact';

export function ImpactDifference({ row }) {
  if (row.difference === null) {
    return null;
  }
  return (
    <View style={styles.difference}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="heading" color={getImpactColor(row)}>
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

export function EarlierGamesNote({ row }) {
  const text = describeEarlierGames(row);
  return text && <Note icon="calendar-start-outline" text={text} />;
}

/** What a row claims, if anything, with the note that qualifies the claim. */
export function ImpactVerdict({ row }) {
  const verdict = getImpactVerdict(row);
  return (
    verdict && (
      <>
        <Note {...verdict} />
        <EarlierGamesNote row={row} />
      </>
    )
  );
}

/** Both win rates of an impact row with their intervals, followed by its warnings and verdict. */
export function ImpactComparison({ row }) {
  return (
    <View style={styles.comparison}>
      <RateRow label={`With · ${row.gameCountWith}`} interval={row.winRateWith} />
      <RateRow label={`Without · ${row.gameCountWithout}`} interval={row.winRateWithout} isMuted />
      <WarningNotes warnings={row.warnings} />
      <ImpactVerdict row={row} />
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { alignItems: 'flex-end' },
  comparison: { gap: 6 },
});
