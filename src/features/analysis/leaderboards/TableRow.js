import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { formatRowDetail } from './boardFormatting';
import { RANK_WIDTH, useTableStyles } from './tableLayout';

function buildLabel(row, columns, details) {
  return [
    row.player.displayName,
    row.rank !== null && formatOrdinal(row.rank),
    ...columns.map(column =>
      joinDetails(`${column.label} ${column.formatValue(row)}`, column.formatInterval?.(row)),
    ),
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
}

export function RankText({ rank }) {
  return (
    <AppText
      variant="detailStrong"
      color={rank === 1 ? 'accentText' : 'textSecondary'}
      isTabular
      style={styles.rank}
    >
      {rank}
    </AppText>
  );
}

function RankAndName({ row: { rank, player } }) {
  return (
    <View style={styles.identity}>
      <RankText rank={rank} />
      <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
        {player.displayName}
      </AppText>
    </View>
  );
}

/** The rank, name and values, above a line with the games and the last column's interval. */
export function TableRow({
  board,
  row,
  columns,
  sortedColumnKey,
  isStacked,
  isCompact,
  isLast,
  onPress,
}) {
  const tableStyles = useTableStyles();
  const detail = formatRowDetail(board, row);
  // A column of best values has no small-sample mark, because a best needs only one value.
  const isSmallSample = row.isSmallSample && sortedColumnKey !== 'best';
  return (
    <Touchable
      label={buildLabel(row, columns, [detail, isSmallSample && 'Small sample'])}
      onPress={onPress}
      style={[
        tableStyles.row,
        isCompact ? styles.compactRow : styles.row,
        isLast && tableStyles.lastRow,
      ]}
    >
      {isStacked && <RankAndName row={row} />}
      <View style={tableStyles.line}>
        <View style={tableStyles.playerCell}>{!isStacked && <RankAndName row={row} />}</View>
        {columns.map(column => (
          <AppText
            key={column.key}
            variant={column.key === sortedColumnKey ? 'bodyStrong' : 'label'}
            align="right"
            isTabular
            style={{ width: column.width }}
          >
            {column.formatValue(row)}
          </AppText>
        ))}
      </View>
      <View style={tableStyles.line}>
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
          {isSmallSample && (
            <AppText variant="caption" color="warning">
              {' · Small\u00a0sample'}
            </AppText>
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {columns.at(-1).formatInterval?.(row)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  compactRow: { paddingVertical: 4 },
  rank: { minWidth: RANK_WIDTH, paddingRight: 2 },
  identity: { alignItems: 'center', flexDirection: 'row', width: '100%' },
  name: { flex: 1, minWidth: 0 },
  detail: { flex: 1, marginLeft: RANK_WIDTH },
});
