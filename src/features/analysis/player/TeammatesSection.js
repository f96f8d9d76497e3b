import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { formatRecord } from '../../games/gameRecord';
import { PagedRowCard } from '../components/PagedRowCard';
import { ImpactComparison, ImpactDifference } from '../impact/ImpactComparison';

const TITLE = 'With and without each teammate';

function TeammateRow({ row }) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {row.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRecord(row.recordWith)} with, {formatRecord(row.recordWithout)} without
          </AppText>
        </View>
        <ImpactDifference row={row} />
      </View>
      <ImpactComparison row={row} />
    </View>
  );
}

/** `teammates` come from selectPlayerContext. They are not adjusted, so none stands out. */
export function TeammatesSection({ teammates }) {
  if (teammates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={TITLE} />
      <AppText variant="detail" color="textSecondary">
        Only the games that this player attended, as win–loss–draw. Any of these differences could
        be chance.
      </AppText>
      <PagedRowCard
        title={TITLE}
        items={teammates}
        initialRowCount={2}
        renderItem={row => <TeammateRow key={row.playerId} row={row} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  identity: { flex: 1 },
});
