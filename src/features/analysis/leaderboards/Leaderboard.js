import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { getDefaultColumn } from './boardColumns';
import { listBoardNotes } from './describeBoard';
import { buildPodium } from './leaders';
import { Podium } from './Podium';
import { createBestFirstSort, sortRows } from './rankBoard';
import { TableHeader } from './TableHeader';
import { useTableLayout } from './tableLayout';
import { TableRow } from './TableRow';

/** A podium and a sortable table. `caption` goes above them; `notices` and notes on `stats` below. */
export function Leaderboard({
  board,
  selectedSort,
  caption,
  stats,
  notices,
  onSort,
  onOpenPlayer,
}) {
  const defaultColumn = getDefaultColumn(board);
  const sort = selectedSort ?? createBestFirstSort(defaultColumn);
  const { columns, isStacked } = useTableLayout(board);
  const rows = sortRows(board, sort);

  const header = (
    <View style={styles.header}>
      {caption !== '' && <SectionHeading title={caption} />}
      <Podium entries={buildPodium(board)} column={defaultColumn} onOpenPlayer={onOpenPlayer} />
      <TableHeader columns={columns} sort={sort} onSort={onSort} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {notices}
      {listBoardNotes(board, stats).map(({ term, text }) => (
        <AppText key={term} variant="detail" color="textSecondary">
          <AppText variant="detailStrong">{term}</AppText> {text}
        </AppText>
      ))}
    </View>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={row => String(row.player.id)}
      initialNumToRender={6}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <TableRow
          row={item}
          columns={columns}
          sortedColumnKey={sort.columnKey}
          isStacked={isStacked}
          isLast={index === rows.length - 1}
          onPress={() => onOpenPlayer(item.player.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: spacing.sm },
  header: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
