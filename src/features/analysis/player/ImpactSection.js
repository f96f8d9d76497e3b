import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { AssociationBanner } from '../components/AssociationBanner';
import { Note } from '../components/Note';
import { describeImpact } from '../impact/describeImpact';
import { ImpactComparison, ImpactDifference } from '../impact/ImpactComparison';

export function ImpactSection({ row, earlierGameCount }) {
  return (
    <>
      <SectionHeading title="Win rate with and without" />
      <Card style={styles.card}>
        <AppText>{describeImpact(row)}</AppText>
        <Divider />
        {row.difference && (
          <View style={styles.difference}>
            <AppText variant="bodyStrong">Difference</AppText>
            <ImpactDifference row={row} />
          </View>
        )}
        <ImpactComparison row={row} />
        {earlierGameCount > 0 && (
          <Note
            icon="calendar-start-outline"
            text={`Of the games without, ${earlierGameCount} came before this player’s first appearance.`}
          />
        )}
      </Card>
      <AssociationBanner />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  difference: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
