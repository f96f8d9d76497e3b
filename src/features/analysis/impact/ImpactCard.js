import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { formatDifferenceInterval, formatPoints } from '../intervalFormatting';
import { WARNING_TEXTS } from '../warnings';
import { describeImpact } from './describeImpact';
import { ImpactComparison, ImpactDifference } from './ImpactComparison';

function buildLabel(row, adjustment) {
  const { name, status, difference, warnings } = row;
  const differenceText =
    difference &&
    `Difference ${formatPoints(difference.estimate)} percentage points, ${formatDifferenceInterval(difference)}.`;
  return [
    status ? `${name}, ${status}.` : `${name}.`,
    describeImpact(row, adjustment),
    differenceText,
    ...warnings.map(warning => `${WARNING_TEXTS[warning]}.`),
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImpactCard({ row, adjustment, onPress }) {
  return (
    <Card label={buildLabel(row, adjustment)} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Avatar name={row.name} />
        <View style={styles.identity}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {row.name}
          </AppText>
          {row.status && (
            <AppText variant="caption" color="textSecondary">
              {row.status}
            </AppText>
          )}
        </View>
        <ImpactDifference row={row} />
      </View>
      <ImpactComparison row={row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  identity: { flex: 1 },
});
