import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { buildImpactLabel } from './describeImpact';
import { ImpactComparison, ImpactDifference } from './ImpactComparison';

export function ImpactCard({ row, adjustment, onPress }) {
  return (
    <Card label={buildImpactLabel(row, adjustment)} onPress={onPress} style={styles.card}>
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
