import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { ScreenList } from '../../../components/ScreenContent';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme';
import { sortByName } from '../../../utils/text';
import { summarizeImpact } from './describeImpact';
import { ImpactCard } from './ImpactCard';
import { ImpactTableHeader, ImpactTableRow } from './ImpactTable';

const IMPACT_SORT_OPTIONS = [
  { value: 'difference', label: 'Difference', detail: 'Highest first', sortRows: rows => rows },
  {
    value: 'games',
    label: 'Games',
    detail: 'Most played first',
    sortRows: rows =>
      sortByName(rows).sort((left, right) => right.gameCountWith - left.gameCountWith),
  },
  { value: 'name', label: 'Name', detail: 'A to Z', sortRows: sortByName },
];

/** Each player's win rates with and without. `viewChips` and `gapBanners` head the list. */
export function WithAndWithoutList({ rows, adjustment, viewChips, gapBanners, onOpenPlayer }) {
  const [sortName, setSortName] = useState('difference');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const sortOption = IMPACT_SORT_OPTIONS.find(option => option.value === sortName);
  const isCompact = useIsShortWindow();
  const Row = isCompact ? ImpactTableRow : ImpactCard;
  const playedGameCount = rows[0].gameCountWith + rows[0].gameCountWithout;

  const header = (
    <View style={styles.header}>
      <View style={styles.controls}>
        {viewChips}
        <IconButton
          icon="sort"
          label={`Sort by: ${sortOption.label}`}
          onPress={() => setIsSortSheetVisible(true)}
        />
      </View>
      <AppText variant={isCompact ? 'caption' : 'detail'} color="textSecondary">
        {summarizeImpact(rows, playedGameCount)}
      </AppText>
      {gapBanners}
      {isCompact && <ImpactTableHeader />}
    </View>
  );

  return (
    <>
      <ScreenList
        data={sortOption.sortRows(rows)}
        keyExtractor={row => String(row.playerId)}
        initialNumToRender={isCompact ? 6 : 3}
        ListHeaderComponent={header}
        contentContainerStyle={[styles.list, isCompact && styles.table]}
        renderItem={({ item }) => (
          <Row row={item} adjustment={adjustment} onPress={() => onOpenPlayer(item.playerId)} />
        )}
      />
      <OptionSheet
        title="Sort players by"
        isVisible={isSortSheetVisible}
        options={IMPACT_SORT_OPTIONS}
        value={sortName}
        onSelect={setSortName}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  table: { gap: 0 },
  header: { gap: spacing.xs },
  controls: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
