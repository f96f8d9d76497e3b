import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme';
import { BlankRowsLine } from './BlankRowsLine';
import { getDefaultColumn } from './boardColumns';
import { groupBlankRows } from './groupBlankRows';
import { buildPodium } from './leaders';
import { Podium } from './Podium';
import { createBestFirstSort, sortRows } from './rankBoard';
import { TableHeader } from './TableHeader';
import { useTableLayout } from './tableLayout';
import { TableRow } from './TableRow';

const HEADER_ITEM = { key: 'header' };
const BLANK_ROWS_ITEM = { key: 'blankRows' };
// The list counts its ListHeaderComponent as index 0.
const STICKY_HEADER_INDICES = [1];

function createRowItems(rows) {
  return rows.map(row => ({ key: String(row.player.id), row }));
}

/** A podium and a sortable table, with `caption` above them and `footer` below. */
export function Leaderboard({ board, selectedSort, caption, footer, onSort, onOpenPlayer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCompact = useIsShortWindow();
  const defaultColumn = getDefaultColumn(board);
  const sort = selectedSort ?? createBestFirstSort(defaultColumn);
  const { columns, isStacked } = useTableLayout(board, sort.columnKey);
  const { leadingRows, blankRows, trailingRows } = groupBlankRows(sortRows(board, sort), sort);
  const items = [
    HEADER_ITEM,
    ...createRowItems(leadingRows),
    ...(blankRows.length > 0 ? [BLANK_ROWS_ITEM] : []),
    ...createRowItems(isExpanded ? blankRows : []),
    ...createRowItems(trailingRows),
  ];

  function renderItem({ item }) {
    const isLast = item === items.at(-1);
    if (item === HEADER_ITEM) {
      return <TableHeader board={board} columns={columns} sort={sort} onSort={onSort} />;
    }
    if (item === BLANK_ROWS_ITEM) {
      return (
        <BlankRowsLine
          board={board}
          rows={blankRows}
          isExpanded={isExpanded}
          isLast={isLast}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      );
    }
    return (
      <TableRow
        board={board}
        row={item.row}
        columns={columns}
        sortedColumnKey={sort.columnKey}
        isStacked={isStacked}
        isCompact={isCompact}
        isLast={isLast}
        onPress={() => onOpenPlayer(item.row.player.id)}
      />
    );
  }

  const header = (
    <View>
      {caption && (
        <View style={styles.caption}>
          <SectionHeading title={caption} />
        </View>
      )}
      {!isCompact && (
        <Podium entries={buildPodium(board)} column={defaultColumn} onOpenPlayer={onOpenPlayer} />
      )}
    </View>
  );

  return (
    <ScreenList
      data={items}
      initialNumToRender={8}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      // On Android, a list that detaches its clipped rows crashes with a sticky one.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={styles.list}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: 0 },
  caption: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
