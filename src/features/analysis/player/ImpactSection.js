import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { AssociationBanner } from '../components/AssociationBanner';
import { Note } from '../components/Note';
import {
  describeImpact,
  describeUnattendedGames,
  getImpactVerdict,
} from '../impact/describeImpact';
import { EarlierGamesNote, ImpactComparison, ImpactDifference } from '../impact/ImpactComparison';
import { useAdjustedRows } from '../impact/useAdjustedRows';

/** `impactRow` is the player's row of selectImpact. */
export function ImpactSection({ leagueId, impactRow }) {
  const { rows, adjustment } = useAdjustedRows(leagueId, [impactRow]);
  const [row] = rows;
  const unattendedText = adjustment && describeUnattendedGames(adjustment);
  return (
    <>
      <SectionHeading title="Win rate with and without" />
      <Card style={styles.card}>
        <AppText>{describeImpact(row, adjustment)}</AppText>
        <Divider />
        {row.difference && (
          <View style={styles.difference}>
            <AppText variant="bodyStrong">Difference</AppText>
            <ImpactDifference row={row} />
          </View>
        )}
        <ImpactComparison row={row} />
        {getImpactVerdict(row) === null && <EarlierGamesNote row={row} />}
        {unattendedText && <Note icon="alert-outline" color="warning" text={unattendedText} />}
      </Card>
      <AssociationBanner />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  difference: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
